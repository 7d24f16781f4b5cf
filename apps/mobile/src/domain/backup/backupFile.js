import { z } from 'zod';

import { assessmentSchema } from '../plan/assessment';
import { planSchema } from '../plan/planSchema';
import { profileSchema, settingsSchema } from '../profile/profile';
import { customWorkoutSchema } from '../workouts/customWorkout';
import { BackupError } from './backupError';
import { backupSessionSchema } from './backupSession';

export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

const BACKUP_FORMAT = 'upcurl-backup';
const BACKUP_VERSION = 1;

// Parsing drops every field that is not listed, on export and on import.
const recordsSchema = z.object({
  profile: profileSchema.omit({ id: true, isGuest: true }),
  // The other settings describe the device, not the user.
  settings: settingsSchema.pick({ isVoiceEnabled: true }),
  plan: planSchema.nullable(),
  assessment: assessmentSchema.nullable(),
});

const envelopeSchema = recordsSchema.extend({
  version: z.literal(BACKUP_VERSION),
  customWorkouts: z.instanceof(Array),
  sessions: z.instanceof(Array),
});

/** `sessions` are the results of toBackupSession. */
export function serializeBackup({ exportedAt, customWorkouts, sessions, ...records }) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    ...recordsSchema.parse(records),
    customWorkouts,
    sessions,
  });
}

function parseJson(text) {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'foreign', { cause });
  }
}

function parseValue(schema, value, path) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  throw new BackupError('invalidData', { path: [...path, ...error.issues[0].path], cause: error });
}

// Unlike z.array, this stops at the first invalid item instead of collecting an issue for each.
const parseItems = (schema, envelope, field) =>
  envelope[field].map((item, index) => parseValue(schema, item, [field, index]));

/** Returns the validated contents of a backup file's `text`, or throws a BackupError. */
export function parseBackup(text) {
  const json = parseJson(text);
  if (json?.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (json.version > BACKUP_VERSION) throw new BackupError('newerVersion');
  const { version, ...envelope } = parseValue(envelopeSchema, json, []);
  return {
    ...envelope,
    customWorkouts: parseItems(customWorkoutSchema, envelope, 'customWorkouts'),
    sessions: parseItems(z.compile(backupSessionSchema), envelope, 'sessions'),
  };
}
