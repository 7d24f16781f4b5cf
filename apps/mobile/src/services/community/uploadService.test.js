import { beforeEach, describe, expect, test, vi } from 'vitest';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { buildSession } from '../../../../../tests/support/buildSession';
import { storedValues } from '../../../../../tests/support/fakeAsyncStorage';
import { buildNextEntry } from '../../domain/community/results';
import { sessionService } from '../sessions/sessionService';
import { uploadService } from './uploadService';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

/** An in-memory leaderboard. `outcomes` scripts its next uploads, and the rest are accepted. */
class FakeLeaderboard {
  entries = {};
  outcomes = [];

  async uploadResult(upload) {
    const outcome = this.outcomes.shift();
    if (outcome === 'refused') return false;
    if (outcome === 'requestLost') throw new Error(outcome);
    const key = `${upload.result.metric} ${upload.result.periodKey}`;
    this.entries[key] =
      buildNextEntry({ ...upload, storedEntry: this.entries[key] }) ?? this.entries[key];
    if (outcome === 'replyLost') throw new Error(outcome);
    return true;
  }
}

let leaderboard;

const uploadQueue = () => uploadService.uploadResults({ leaderboard }, 'ana', {});
const getValue = (key) => leaderboard.entries[key]?.value;
const listSyncedFlags = async () =>
  (await sessionService.listSummaries()).map(({ synced }) => synced);

/** Offers every stored session to the queue, as the app does after each save. */
async function saveSession(overrides) {
  const [session] = await sessionService.addSessions([buildSession(overrides)]);
  await uploadService.enqueueSessions('ana', await sessionService.listSummaries());
  return session;
}

function resetDeviceAndServer() {
  storedValues.clear();
  leaderboard = new FakeLeaderboard();
}

beforeEach(() => {
  vi.setSystemTime('2027-01-08T20:00:00Z');
  resetDeviceAndServer();
});

describe('totals', () => {
  test('count each session once, whichever requests and replies are lost', async () => {
    const stepArbitrary = fc.record({
      totalReps: fc.integer({ min: 1, max: 30 }),
      outcomes: fc.array(fc.constantFrom('accepted', 'requestLost', 'replyLost'), { maxLength: 3 }),
    });
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
      async (steps) => {
        resetDeviceAndServer();
        for (const { totalReps, outcomes } of steps) {
          await saveSession({ totalReps });
          leaderboard.outcomes = [...outcomes];
          await Promise.allSettled([uploadQueue()]);
        }
        leaderboard.outcomes = [];
        await uploadQueue();

        const totals = ['all', '2027-01', '2027-W01'].map((key) => getValue(`totalReps ${key}`));
        expect(totals).toEqual(Array(3).fill(sumBy(steps, 'totalReps')));
      },
    );
    await fc.assert(property);
  });

  test('add to the earlier total after a reinstall', async () => {
    await saveSession({ totalReps: 30 });
    await uploadQueue();
    storedValues.clear();
    await saveSession({ totalReps: 10 });
    await uploadQueue();
    expect(getValue('totalReps all')).toBe(40);
  });

  test('keep rising after a session is deleted', async () => {
    const session = await saveSession({ totalReps: 30 });
    await uploadQueue();
    await sessionService.deleteSession(session);
    await saveSession({ totalReps: 10 });
    await uploadQueue();
    expect(getValue('totalReps all')).toBe(40);
  });

  test('include a session that is saved during an upload', async () => {
    await saveSession({ totalReps: 30 });
    vi.spyOn(leaderboard, 'uploadResult').mockImplementationOnce(async (upload) => {
      await saveSession({ totalReps: 10 });
      return leaderboard.uploadResult(upload);
    });
    await uploadQueue();
    expect(getValue('totalReps all')).toBe(40);
  });

  test('leave out declined sessions', async () => {
    const history = await sessionService.addSessions([buildSession({ totalReps: 30 })]);
    await uploadService.declineSessions('ana', history);
    await saveSession({ totalReps: 10 });
    await uploadQueue();
    expect(getValue('totalReps all')).toBe(10);
  });
});

describe('periods', () => {
  test("puts a late upload in the workout's own week", async () => {
    await saveSession({ totalReps: 30 });
    vi.setSystemTime('2027-02-10T12:00:00Z');
    await uploadQueue();
    expect(getValue('totalReps 2027-W01')).toBe(30);
  });

  test('adds to an earlier week after the clock was set back', async () => {
    for (const day of ['2027-01-08', '2027-01-15', '2027-01-22', '2027-01-09']) {
      await saveSession({ day, totalReps: 30 });
      await uploadQueue();
    }
    expect(getValue('totalReps 2027-W01')).toBe(60);
  });

  test('uploads history from before the first sign-in as all-time results only', async () => {
    await uploadService.enqueueSessions('ana', [
      buildSession({ type: 'maxtest', day: '2025-03-05', totalReps: 40 }),
      buildSession({ type: 'maxtest', day: '2026-07-08', totalReps: 25 }),
    ]);
    await uploadQueue();
    expect(leaderboard.entries).toEqual({
      'maxReps all': expect.objectContaining({ value: 40 }),
      'totalReps all': expect.objectContaining({ value: 65 }),
    });
  });
});

describe('the synced flag', () => {
  test("is set only after the last of the session's results", async () => {
    await saveSession();
    leaderboard.outcomes = ['accepted', 'accepted', 'requestLost'];
    await expect(uploadQueue()).rejects.toThrow('requestLost');
    expect(await listSyncedFlags()).toEqual([false]);
    await uploadQueue();
    expect(await listSyncedFlags()).toEqual([true]);
  });
});

describe('a refusal', () => {
  async function uploadRefusedSession() {
    await saveSession();
    leaderboard.outcomes = ['refused'];
    return uploadQueue();
  }

  test('removes the result from the queue', async () => {
    expect(await uploadRefusedSession()).toMatchObject({ results: [], pendingSessions: [] });
  });

  test('increments refusalCount', async () => {
    expect((await uploadRefusedSession()).refusalCount).toBe(1);
  });

  test('keeps the session, unsynced', async () => {
    await uploadRefusedSession();

    expect(await listSyncedFlags()).toEqual([false]);
  });

  test('does not carry its reps into the next subtotal', async () => {
    await saveSession({ totalReps: 30 });
    leaderboard.outcomes = ['refused'];
    await uploadQueue();
    await saveSession({ totalReps: 10 });
    await uploadQueue();
    expect(getValue('totalReps all')).toBe(10);
  });

  test('of over 200 reps in 60 s does not displace a valid result', async () => {
    await saveSession({ type: 'maxtest', totalReps: 200 });
    await saveSession({ type: 'maxtest', totalReps: 201 });
    expect((await uploadQueue()).refusalCount).toBe(1);
    expect([getValue('maxReps all'), getValue('totalReps all')]).toEqual([200, 200]);
  });
});
