import times from 'lodash/times';
import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';

import sum from 'lodash/sum';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { listByteCounts, measureWrittenBytes } from '../../../../../tests/support/storageBytes';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backupFile';
import { MAX_SESSIONS_PER_MONTH } from '../../domain/backup/mergeRules';
import { addDaysToDay } from '../../domain/progress/calendarDay';
import { MAX_ATTEMPTS_PER_SESSION } from '../../domain/sessions/session';
import { WORKOUT_NAME_MAX_LENGTH } from '../../domain/workouts/workout';
import { exportService } from '../backup/exportService';
import { sessionService } from './sessionService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const MAX_VALUE_BYTES = 1_000_000;
// SQLite stores a row in 4 KB pages and indexes its key.
const MAX_ROW_OVERHEAD_BYTES = 2 * 4096;
const LAST_DAY = '2027-01-30';

const { plugins } = createRequire(import.meta.url)('../../../app.config');
const [, { sizeMb }] = plugins.find(([pluginPath]) => pluginPath.includes('withAsyncStorageSize'));
const ANDROID_LIMIT_BYTES = sizeMb * 1024 * 1024;

const getLargestValueBytes = () => Math.max(...listByteCounts(storedValues));

function replaceSessions(count, getFields) {
  storedValues.clear();
  return sessionService.addSessions(times(count, (index) => buildSession(getFields(index))));
}

const storeDailyWorkouts = (dayCount) =>
  replaceSessions(dayCount, (index) => ({ day: addDaysToDay(LAST_DAY, -index), totalReps: 150 }));

const measureSaveBytes = () =>
  measureWrittenBytes(() =>
    sessionService.addSessions([buildSession({ day: '2027-01-31', totalReps: 150 })]),
  );

describe('after ten years of daily 150-rep workouts', () => {
  let firstMonthSaveBytes;

  beforeAll(async () => {
    await storeDailyWorkouts(30);
    firstMonthSaveBytes = await measureSaveBytes();
    await storeDailyWorkouts(3653);
  }, 60_000);

  test('no stored value passes 1 MB', () => {
    expect(getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
  });

  test('the store fits the Android limit that the build sets', () => {
    const byteCount =
      sum(listByteCounts(storedValues)) + storedValues.size * MAX_ROW_OVERHEAD_BYTES;
    expect(byteCount).toBeLessThan(ANDROID_LIMIT_BYTES);
  });

  test('a save writes at most twice the bytes that it does after one month', async () => {
    expect((await measureSaveBytes()) / firstMonthSaveBytes).toBeLessThanOrEqual(2);
  });

  test('the Android store would fill before a backup reached the import limit', async () => {
    const { text } = await exportService.createBackupFile();
    const storeFraction = sum(listByteCounts(storedValues)) / ANDROID_LIMIT_BYTES;
    expect(Buffer.byteLength(text) / MAX_BACKUP_BYTES).toBeLessThan(storeFraction);
  });
});

test('a day-long session with the most attempts is under 1 MB', async () => {
  const rep = {
    t: 86_400_000,
    durationMs: 59_999,
    depthOk: false,
    minAngleDeg: 120,
    refusalReason: 'shallow',
  };
  await replaceSessions(1, () => ({ reps: Array(MAX_ATTEMPTS_PER_SESSION).fill(rep) }));
  expect(getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
});

test('the largest month index that an import allows is under 1 MB', async () => {
  await replaceSessions(MAX_SESSIONS_PER_MONTH, (index) => ({
    id: String(index).padStart(64, '0'),
    workoutRefId: '0'.repeat(64),
    name: '腹'.repeat(WORKOUT_NAME_MAX_LENGTH),
    reps: [],
  }));
  expect(getLargestValueBytes()).toBeLessThan(MAX_VALUE_BYTES);
});
