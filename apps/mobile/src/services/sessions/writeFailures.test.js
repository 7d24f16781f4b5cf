import { beforeEach, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { readStoredSessions } from '../../../../../tests/support/readStoredSessions';
import { failEachWrite } from '../../../../../tests/support/storageFaults';
import { sessionService } from './sessionService';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);
vi.mock('../../utils/logger');

const savedSessions = ['2027-01-07', '2027-01-06', '2026-12-31'].map((day) =>
  buildSession({ day }),
);
const newSession = buildSession({ day: '2027-01-08' });

const saveNewSession = () => sessionService.addSessions([newSession]);

beforeEach(async () => {
  storedValues.clear();
  await sessionService.addSessions(savedSessions);
});

test('a save that fails at any write leaves exactly the saved sessions', async () => {
  const writeCount = await failEachWrite(saveNewSession, async () => {
    expect(await readStoredSessions()).toEqual(savedSessions);
  });
  expect(writeCount).toBe(2);
});

test('a retry of a save that failed at any write stores the session once', async () => {
  const writeCount = await failEachWrite(saveNewSession, async () => {
    await saveNewSession();
    expect(await readStoredSessions()).toEqual([newSession, ...savedSessions]);
  });
  expect(writeCount).toBe(2);
});

test('a deletion that fails at any write leaves its session intact or deleted', async () => {
  const [deletedSession, ...otherSessions] = savedSessions;
  const writeCount = await failEachWrite(
    () => sessionService.deleteSession(deletedSession),
    async () => expect([savedSessions, otherSessions]).toContainEqual(await readStoredSessions()),
  );
  expect(writeCount).toBe(2);
});

test('markSynced that fails at any write changes no other field', async () => {
  const expectedSessions = savedSessions.map((session) => ({
    ...session,
    synced: expect.any(Boolean),
  }));
  const writeCount = await failEachWrite(
    () => sessionService.markSynced(savedSessions),
    async () => expect(await readStoredSessions()).toEqual(expectedSessions),
  );
  expect(writeCount).toBe(2);
});

test('an index rebuild that fails at any write is completed by the next read', async () => {
  storedValues.set('upcurl:sessionIndex:2027-01', '{"version":1,');
  const writeCount = await failEachWrite(
    () => sessionService.listSummaries(),
    async () => expect(await readStoredSessions()).toEqual(savedSessions),
  );
  expect(writeCount).toBe(2);
});
