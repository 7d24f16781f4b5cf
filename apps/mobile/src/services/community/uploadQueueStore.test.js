import times from 'lodash/times';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { measureWrittenBytes } from '../../../../../tests/support/storageBytes';
import { failEachWrite } from '../../../../../tests/support/storageFaults';
import { addDaysToDay } from '../../domain/progress/calendarDay';
import { sessionService } from '../sessions/sessionService';
import { moveToQuarantine } from '../storage/recordStore';
import { SEEN_PAGE_SIZE } from './uploadQueueStore';
import { uploadService } from './uploadService';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

const LAST_DAY = '2027-01-30';
const ACCEPTING_BACKEND = { leaderboard: { uploadResult: async () => true } };

const buildDailySessions = (dayCount) =>
  times(dayCount, (index) => buildSession({ day: addDaysToDay(LAST_DAY, -index), reps: [] }));

async function uploadSessions(sessions) {
  await uploadService.enqueueSessions('ana', await sessionService.addSessions(sessions));
  await uploadService.uploadResults(ACCEPTING_BACKEND, 'ana', {});
}

/** A max test is the worst case: its own record is small, and it has the most results. */
async function measureSaveBytes(dayCount) {
  storedValues.clear();
  vi.setSystemTime(addDaysToDay(LAST_DAY, -dayCount));
  await uploadSessions(buildDailySessions(dayCount));
  return measureWrittenBytes(() =>
    uploadSessions([buildSession({ day: '2027-01-31', type: 'maxtest' })]),
  );
}

async function readQueuedTotal() {
  const { results } = await uploadService.readQueue('ana');
  return results.find(({ period }) => period === 'all').value;
}

beforeEach(() => {
  storedValues.clear();
  vi.setSystemTime(LAST_DAY);
});

test("a member's save after ten years writes at most twice the bytes that it does after one month", async () => {
  const firstMonthBytes = await measureSaveBytes(30);
  // The count at which the queue's record holds the most ids.
  const tenYearBytes = await measureSaveBytes(
    Math.ceil(3653 / SEEN_PAGE_SIZE) * SEEN_PAGE_SIZE - 1,
  );
  expect(tenYearBytes / firstMonthBytes).toBeLessThanOrEqual(2);
}, 60_000);

describe('a history of several pages', () => {
  const sessions = buildDailySessions(2 * SEEN_PAGE_SIZE + 1);
  const expectedTotal = sessions.length * sessions[0].totalReps;
  const enqueueHistory = () => uploadService.enqueueSessions('ana', sessions);

  test('counts once when it is offered after every save', async () => {
    for (let count = 1; count <= sessions.length; count++) {
      await uploadService.enqueueSessions('ana', sessions.slice(0, count));
    }
    expect(await readQueuedTotal()).toBe(expectedTotal);
  });

  test('counts once on a retry, whichever write failed', async () => {
    const writeCount = await failEachWrite(enqueueHistory, async () => {
      await enqueueHistory();
      expect(await readQueuedTotal()).toBe(expectedTotal);
    });
    expect(writeCount).toBe(4);
  });

  test('keeps its other ids when a page is moved to quarantine', async () => {
    const { seenSessionIds } = await enqueueHistory();
    await moveToQuarantine('community:seen:ana:0');
    await uploadService.dismissRefusals('ana');
    expect((await uploadService.readQueue('ana')).seenSessionIds).toEqual(
      seenSessionIds.slice(SEEN_PAGE_SIZE),
    );
  });

  test('leaves nothing stored when its queue is removed', async () => {
    await enqueueHistory();
    await uploadService.removeQueue('ana');
    expect([...storedValues.keys()]).toEqual([]);
  });
});
