// A month index holds the summaries of one month's sessions, so that a save rewrites one month and
// a list reads no rep events.
import { z } from 'zod';

import { sessionSummarySchema } from '../../domain/sessions/session';
import { logger } from '../../utils/logger';
import { UnreadableRecordError } from '../storage/recordFormat';
import { largeRecordStore, recordStore } from '../storage/recordStore';
import { getMonthIndexKey, getSessionKeyPrefix, MONTH_INDEX_PREFIX } from './sessionKeys';

const monthIndexSchema = z.compile(z.array(sessionSummarySchema));

export async function listMonthKeys() {
  const indexKeys = await recordStore.listKeys(MONTH_INDEX_PREFIX);
  return indexKeys.map((key) => key.slice(MONTH_INDEX_PREFIX.length));
}

export const writeMonthIndex = (monthKey, summaries) =>
  recordStore.write(getMonthIndexKey(monthKey), monthIndexSchema, summaries);

async function rebuildMonthIndex(monthKey) {
  const sessionKeys = await largeRecordStore.listKeys(getSessionKeyPrefix(monthKey));
  const summaries = await Promise.all(
    sessionKeys.map((key) => largeRecordStore.read(key, sessionSummarySchema)),
  );
  await recordStore.copyToQuarantine(getMonthIndexKey(monthKey));
  await writeMonthIndex(monthKey, summaries);
  return summaries;
}

export async function readMonthIndex(monthKey) {
  try {
    return (await recordStore.read(getMonthIndexKey(monthKey), monthIndexSchema)) ?? [];
  } catch (error) {
    if (!(error instanceof UnreadableRecordError)) throw error;
    logger.error(`Rebuilding the session index of ${monthKey} from its session records`, error);
    return rebuildMonthIndex(monthKey);
  }
}
