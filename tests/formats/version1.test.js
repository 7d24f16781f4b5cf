// The files in version1/ are what release 1.0 stored and exported. Every later release must open them.
// Once that release has shipped, never edit them: add a migration and a directory for the new version.
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { widgetSnapshotSchema } from '../../apps/mobile/src/domain/widgets/widgetSnapshot';
import { idSchema } from '../../apps/mobile/src/domain/workouts/workout';
import { importService } from '../../apps/mobile/src/services/backup/importService';
import { accountService } from '../../apps/mobile/src/services/community/accountService';
import { uploadService } from '../../apps/mobile/src/services/community/uploadService';
import { planService } from '../../apps/mobile/src/services/plan/planService';
import { profileService } from '../../apps/mobile/src/services/profile/profileService';
import { settingsService } from '../../apps/mobile/src/services/profile/settingsService';
import { recordStore } from '../../apps/mobile/src/services/storage/recordStore';
import { customWorkoutService } from '../../apps/mobile/src/services/workouts/customWorkoutService';
import { draftService } from '../../apps/mobile/src/services/workouts/draftService';
import { storedValues } from '../support/fakeAsyncStorage';
import { readStoredSessions } from '../support/readStoredSessions';
import { replaceStoredValues } from '../support/storageFaults';
import sampleBackup from './version1/backup.json';
import sampleRecords from './version1/storage.json';

vi.mock('@react-native-async-storage/async-storage', () => import('../support/fakeAsyncStorage'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const RECORD_READERS = {
  profile: () => profileService.readProfile(),
  settings: () => settingsService.readSettings(),
  plan: () => planService.readPlan(),
  assessment: () => planService.readAssessment(),
  customWorkouts: () => customWorkoutService.listWorkouts(),
  draft: () => draftService.readDraft(),
  'community:account': () => accountService.readAccount(),
  photoSessionId: () => recordStore.read('photoSessionId', idSchema),
  widgetTimeline: () => recordStore.read('widgetTimeline', widgetSnapshotSchema.array()),
};

const SAMPLE_SESSIONS = Object.entries(sampleRecords)
  .filter(([key]) => key.startsWith('upcurl:session:'))
  .map(([, { data }]) => data)
  .sort((a, b) => b.startedAt - a.startedAt);

const getSampleData = (key) => sampleRecords[`upcurl:${key}`].data;

beforeEach(() => storedValues.clear());

describe('storage of format version 1', () => {
  const sampleEntries = Object.entries(sampleRecords).map(([key, record]) => [
    key,
    JSON.stringify(record),
  ]);

  beforeEach(() => replaceStoredValues(sampleEntries));

  test.each(Object.keys(RECORD_READERS))('opens its %s record whole', async (key) => {
    expect({ data: await RECORD_READERS[key]() }).toMatchObject({ data: getSampleData(key) });
  });

  test('opens its upload queue whole, with the paged ids first', async () => {
    const record = getSampleData('community:uploads:sample-user');
    const pagedIds = getSampleData('community:seen:sample-user:0');
    expect(await uploadService.readQueue('sample-user')).toMatchObject({
      ...record,
      seenSessionIds: [...pagedIds, ...record.seenSessionIds],
    });
  });

  test('opens its three sessions whole', async () => {
    expect(SAMPLE_SESSIONS).toHaveLength(3);
    expect(await readStoredSessions()).toMatchObject(SAMPLE_SESSIONS);
  });

  test('opens its month indexes without quarantining one', async () => {
    await readStoredSessions();
    expect(await recordStore.listKeys('quarantine:')).toEqual([]);
  });
});

describe('a backup of format version 1', () => {
  beforeEach(async () => {
    await importService.importBackup(new Blob([JSON.stringify(sampleBackup)]), {});
  });

  test.each(['profile', 'settings', 'plan', 'assessment', 'customWorkouts'])(
    'restores its %s',
    async (key) => {
      expect(await RECORD_READERS[key]()).toMatchObject(sampleBackup[key]);
    },
  );

  test('restores its sessions whole', async () => {
    expect(await readStoredSessions()).toMatchObject(
      SAMPLE_SESSIONS.map((session) => ({ ...session, imported: true })),
    );
  });
});
