import set from 'lodash/set';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { readStoredSessions } from '../../../../../tests/support/readStoredSessions';
import { failEachWrite, replaceStoredValues } from '../../../../../tests/support/storageFaults';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backupFile';
import { planService } from '../plan/planService';
import { profileService } from '../profile/profileService';
import { settingsService } from '../profile/settingsService';
import { sessionService } from '../sessions/sessionService';
import { customWorkoutService } from '../workouts/customWorkoutService';
import { exportService } from './exportService';
import { importService } from './importService';
import { readLocalData } from './localData';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));
vi.mock('../../utils/logger');

const SESSIONS = [
  buildSession({ id: 'latest', day: '2027-01-08', type: 'custom', name: 'Bäuche "1" 💪' }),
  buildSession({
    day: '2026-12-31',
    totalReps: 1,
    synced: true,
    reps: [
      { t: 900, durationMs: 800, depthOk: false, minAngleDeg: 95, refusalReason: 'shallow' },
      { t: 2500, durationMs: 1500, depthOk: true, minAngleDeg: null, refusalReason: null },
    ],
  }),
];

const exportText = async () => (await exportService.createBackupFile()).text;

// Not a Blob, which would remove a byte-order mark that a phone's File keeps.
const importText = (text, confirmBackupPlan) =>
  importService.importBackup({ size: text.length, text: async () => text }, { confirmBackupPlan });

const setField = (text, path, value) => JSON.stringify(set(JSON.parse(text), path, value));

async function beginPlan(level) {
  const plan = await planService.setBaseline({ baselineMaxReps: 30, level });
  return planService.skipSession(plan.nextSessionId);
}

async function resetToNewDevice() {
  storedValues.clear();
  await profileService.readProfile();
}

let sourceData;
let backupText;

beforeEach(async () => {
  storedValues.clear();
  await profileService.updateProfile({
    displayName: 'Marta',
    country: 'BR',
    level: 'advanced',
    socialLinks: [{ platform: 'strava', handle: 'marta' }],
    isGuest: false,
  });
  await settingsService.updateSettings({ isVoiceEnabled: false });
  await beginPlan('advanced');
  await planService.writeAssessment({ testStartedAt: 1, ageGroup: null, sex: null });
  await customWorkoutService.saveWorkout({
    id: 'ladder',
    name: 'Ladder',
    blocks: [{ kind: 'reps', targetReps: 10 }],
  });
  await sessionService.addSessions(SESSIONS);
  sourceData = await readLocalData();
  backupText = await exportText();
});

describe('an export', () => {
  test('holds the listed records and no others', () => {
    expect(Object.keys(JSON.parse(backupText))).toEqual([
      ...['format', 'version', 'exportedAt'],
      ...['profile', 'settings', 'plan', 'assessment', 'customWorkouts', 'sessions'],
    ]);
  });

  test('omits the settings of the device', () => {
    expect(JSON.parse(backupText).settings).toEqual({ isVoiceEnabled: false });
  });

  test('omits the id of the install', () => {
    expect(backupText).not.toContain(sourceData.profile.id);
  });

  test('keeps the summary of a session whose record is unreadable', async () => {
    storedValues.set('upcurl:session:2027-01:latest', '{');
    const [session] = JSON.parse(await exportText()).sessions;
    expect(session).toMatchObject({ id: 'latest', totalReps: 20, sets: [] });
  });
});

test('an import on the exporting device changes nothing', async () => {
  const entries = [...storedValues];
  await importText(backupText);
  expect([...storedValues]).toEqual(entries);
});

describe('an import on a new device', () => {
  beforeEach(resetToNewDevice);

  test('restores every session whole, marked as imported', async () => {
    await importText(backupText);
    expect(await readStoredSessions()).toEqual(
      SESSIONS.map((session) => ({ ...session, imported: true, synced: false })),
    );
  });

  test.each(['settings', 'plan', 'assessment', 'customWorkouts'])('restores %s', async (name) => {
    await importText(backupText);
    expect((await readLocalData())[name]).toEqual(sourceData[name]);
  });

  test('restores the profile, but not its id or sign-in', async () => {
    const { id } = await profileService.readProfile();
    await importText(backupText);
    expect(await profileService.readProfile()).toEqual({
      ...sourceData.profile,
      id,
      isGuest: true,
    });
  });

  test('reports what it added', async () => {
    expect(await importText(backupText)).toEqual({
      addedSessionCount: 2,
      duplicateSessionCount: 0,
      customWorkoutCount: 1,
      restoredRecords: ['plan', 'profile', 'settings'],
    });
  });

  test.each([true, false])('follows the answer %s to a plan conflict', async (usesBackupPlan) => {
    const localPlan = await beginPlan('beginner');
    await importText(backupText, async () => usesBackupPlan);
    expect(await planService.readPlan()).toEqual(usesBackupPlan ? sourceData.plan : localPlan);
  });

  describe('stores the same values as a clean import', () => {
    let expectedValues;

    beforeEach(async () => {
      const initialEntries = [...storedValues];
      await importText(backupText);
      expectedValues = new Map(storedValues);
      replaceStoredValues(initialEntries);
    });

    test('from a copy with a byte-order mark, indentation and CRLF', async () => {
      const indentedText = JSON.stringify(JSON.parse(backupText), null, 2);
      await importText(`\uFEFF${indentedText}\n`.replaceAll('\n', '\r\n'));
      expect(storedValues).toEqual(expectedValues);
    });

    test.each([
      ['entitlement', { active: true }],
      ['profile.isPremium', true],
      ['profile.isGuest', false],
      ['sessions.0.imported', false],
    ])('from a file that sets %s to %j', async (path, value) => {
      await importText(setField(backupText, path, value));
      expect(storedValues).toEqual(expectedValues);
    });

    test('when retried after a failure at any write', async () => {
      const writeCount = await failEachWrite(
        () => importText(backupText),
        async () => {
          await importText(backupText);
          expect(storedValues).toEqual(expectedValues);
        },
      );
      expect(writeCount).toBe(9);
    });
  });

  test('loses no saved session when any write fails', async () => {
    const localSession = buildSession({ day: '2027-01-02' });
    await sessionService.addSessions([localSession]);
    const writeCount = await failEachWrite(
      () => importText(backupText),
      async () => expect(await readStoredSessions()).toContainEqual(localSession),
    );
    expect(writeCount).toBe(8);
  });

  describe('writes nothing and refuses', () => {
    async function expectRefusal(text, expectedError) {
      const entries = [...storedValues];
      await expect(importText(text)).rejects.toMatchObject(expectedError);
      expect([...storedValues]).toEqual(entries);
    }

    test.each(['', 'null', '[]', '{"sessions":[]}', 'Date,Reps\r\n2027-01-08,20'])(
      'the foreign file %j',
      (text) => expectRefusal(text, { code: 'foreign' }),
    );

    test('a truncated backup', () =>
      expectRefusal(backupText.slice(0, -20), { code: 'invalidJson' }));

    test('a later format version', () =>
      expectRefusal(setField(backupText, 'version', 2), { code: 'newerVersion' }));

    test.each([
      [['sessions', 1, 'totalReps'], -1],
      [['sessions', 1, 'day'], '2027-02-30'],
      [['sessions', 1, 'day'], '0001-01-01'],
      [['sessions', 1, 'reps', 'minAngleDeg', 0], 181],
      [['sessions'], {}],
      [['customWorkouts', 0, 'name'], ''],
      [['plan', 'week'], 0],
      [['profile', 'country'], 'Brazil'],
    ])('a backup whose %j is %j', (path, value) =>
      expectRefusal(setField(backupText, path, value), { code: 'invalidData', path }),
    );

    test('rep columns of unequal length', () =>
      expectRefusal(setField(backupText, 'sessions.1.reps.t', [900]), {
        path: ['sessions', 1, 'reps'],
      }));
  });

  test('refuses an oversized file without reading it', async () => {
    const file = { size: MAX_BACKUP_BYTES + 1, text: vi.fn() };
    await expect(importService.importBackup(file, {})).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.text).not.toHaveBeenCalled();
  });
});
