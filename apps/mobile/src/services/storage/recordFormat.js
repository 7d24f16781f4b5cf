import { z } from 'zod';

const FORMAT_VERSION = 1;
export const KEY_PREFIX = 'upcurl:';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export class UnreadableRecordError extends Error {
  name = 'UnreadableRecordError';

  constructor(recordKey, cause) {
    super(`Record "${recordKey}" does not match format version ${FORMAT_VERSION}`, { cause });
    this.recordKey = recordKey;
  }
}

export const encodeRecord = (data) => JSON.stringify({ version: FORMAT_VERSION, data });

export function decodeRecord(key, text, schema) {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch (error) {
    throw new UnreadableRecordError(key, error);
  }
}
