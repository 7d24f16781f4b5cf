import { expect, test } from 'vitest';

import { BackupError } from '../../domain/backup/backupError';
import { describeImportError, describeImportResult } from './importMessages';

test('a result names what was added, restored and skipped', () => {
  const result = {
    addedSessionCount: 1200,
    duplicateSessionCount: 1,
    customWorkoutCount: 1,
    restoredRecords: ['plan', 'profile', 'settings'],
  };
  expect(describeImportResult(result)).toBe(
    'Added 1,200 workouts and 1 custom workout. Restored your plan, profile and settings. 1 workout was already here.',
  );
});

test.each([
  [['sessions', 2, 'totalReps'], '“totalReps” in workout 3'],
  [['customWorkouts', 0], 'custom workout 1'],
  [['plan', 'week'], '“plan.week”'],
  [['sessions'], '“sessions”'],
])('invalid data at %j is located as %s', (path, location) => {
  expect(describeImportError(new BackupError('invalidData', { path }))).toBe(
    `That backup is damaged: ${location} isn’t valid. Nothing was changed.`,
  );
});
