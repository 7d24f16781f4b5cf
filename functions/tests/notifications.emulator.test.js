import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';
import { onEntryWritten } from '../src/notifications/onEntryWritten.js';
import { METRICS } from '../src/shared/leaderboard.js';
import { PERIODS } from '../src/shared/periods.js';
import { countOperations } from './support/countOperations.js';
import {
  buildEntry,
  buildGroup,
  buildIds,
  getEntryPath,
  mapEntriesByPath,
} from './support/documents.js';
import {
  clearFirestore,
  firestore,
  readCollection,
  writeAndCaptureChange,
  writeDocuments,
} from './support/isolatedProject.js';

const WEEK_TOTAL = { metric: 'totalReps', period: 'week' };
const ALL_BOARDS = METRICS.flatMap((metric) => PERIODS.map((period) => ({ metric, period })));

/** Writes an entry and returns its trigger event, undelivered. */
async function writeEntry(userId, overrides) {
  const entry = buildEntry(userId, { updatedAt: FieldValue.serverTimestamp(), ...overrides });
  return { data: await writeAndCaptureChange(getEntryPath(entry), entry) };
}

const writeWorkout = (userId, value) =>
  Promise.all(ALL_BOARDS.map((board) => writeEntry(userId, { ...board, value })));

async function deliverEvents(...events) {
  for (const event of events) await onEntryWritten.run(event);
}

async function readDeliveries() {
  const notifications = await readCollection('notifications');
  return notifications.map(({ kind, userId }) => `${kind} to ${userId}`).toSorted();
}

beforeEach(async () => {
  await clearFirestore();
  await writeDocuments({ 'groups/crew': buildGroup(['ana', 'ben', 'cleo']) });
});

describe('newMax', () => {
  test('goes to every mate and not to the actor', async () => {
    await writeEntry('ana', { value: 20 });
    await deliverEvents(await writeEntry('ana', { value: 30 }));
    expect(await readDeliveries()).toEqual(['newMax to ben', 'newMax to cleo']);
  });

  test('names the actor, the value and the board', async () => {
    const event = await writeEntry('ana', { value: 30 });
    await deliverEvents(event);
    expect((await readCollection('notifications'))[0]).toMatchObject({
      actorId: 'ana',
      value: 30,
      groupId: 'crew',
      metric: 'maxReps',
      period: 'all',
      isRead: false,
      createdAt: event.data.after.get('updatedAt'),
    });
  });

  test("is not sent for a week's best", async () => {
    await deliverEvents(await writeEntry('ana', { period: 'week' }));
    expect(await readDeliveries()).toEqual([]);
  });

  test('is not sent on a rename', async () => {
    await writeEntry('ana', { value: 30 });
    await deliverEvents(await writeEntry('ana', { value: 30, displayName: 'Anabel' }));
    expect(await readDeliveries()).toEqual([]);
  });
});

describe('rankUp', () => {
  test.each([
    ['passes', 10, 30, ['rankUp to ben']],
    ['breaks a tie with', 20, 21, ['rankUp to ben']],
    ['ties with', 10, 20, []],
    ['stays behind', 10, 19, []],
    ['was already ahead of', 21, 30, []],
  ])('when the actor %s a mate at 20 (%i to %i) gives %j', async (_case, from, to, expected) => {
    await writeEntry('ben', { ...WEEK_TOTAL, value: 20 });
    await writeEntry('ana', { ...WEEK_TOTAL, value: from });
    await deliverEvents(await writeEntry('ana', { ...WEEK_TOTAL, value: to }));
    expect(await readDeliveries()).toEqual(expected);
  });

  test('is not sent to a stranger who was passed', async () => {
    await writeEntry('stranger', { ...WEEK_TOTAL, value: 20 });
    await deliverEvents(await writeEntry('ana', { ...WEEK_TOTAL, value: 30 }));
    expect(await readDeliveries()).toEqual([]);
  });

  test('is not sent for a past period', async () => {
    const pastBoard = { ...WEEK_TOTAL, periodKey: '2025-W10' };
    await writeEntry('ben', { ...pastBoard, value: 20 });
    await deliverEvents(await writeEntry('ana', { ...pastBoard, value: 30 }));
    expect(await readDeliveries()).toEqual([]);
  });

  test('reaches each passed mate of a full group', async () => {
    const mateIds = buildIds('mate', 99);
    await writeDocuments({
      'groups/crew': buildGroup(['ana', ...mateIds]),
      ...mapEntriesByPath(mateIds.map((id) => buildEntry(id, { ...WEEK_TOTAL, value: 20 }))),
    });
    await deliverEvents(await writeEntry('ana', { ...WEEK_TOTAL, value: 30 }));
    expect(await readDeliveries()).toEqual(mateIds.map((id) => `rankUp to ${id}`).toSorted());
  });
});

describe('one workout gives a mate at most one notification of each kind', () => {
  const EXPECTED_DELIVERIES = ['newMax to ben', 'newMax to cleo', 'rankUp to ben'];
  let events;

  beforeEach(async () => {
    await writeWorkout('ben', 20);
    events = await writeWorkout('ana', 30);
  });

  test('though it writes six entries', async () => {
    await deliverEvents(...events);
    expect(await readDeliveries()).toEqual(EXPECTED_DELIVERIES);
  });

  test('though the two share several groups', async () => {
    await writeDocuments({ 'groups/second': buildGroup(['ben', 'ana']) });
    await deliverEvents(...events);
    expect(await readDeliveries()).toEqual(EXPECTED_DELIVERIES);
  });

  test('though events repeat out of order', async () => {
    await deliverEvents(...events.toReversed(), ...events);
    expect(await readDeliveries()).toEqual(EXPECTED_DELIVERIES);
  });

  test('though events run simultaneously', async () => {
    await Promise.all(events.map((event) => deliverEvents(event)));
    expect(await readDeliveries()).toEqual(EXPECTED_DELIVERIES);
  });

  test('though the mate deletes it before an event repeats', async () => {
    await deliverEvents(...events);
    await firestore.recursiveDelete(firestore.collection('notifications'));
    await deliverEvents(...events);
    expect(await readDeliveries()).toEqual([]);
  });
});

describe('a late event', () => {
  test('keeps two workouts in the order they happened', async () => {
    await writeDocuments({ 'groups/crew': buildGroup(['ana', 'ben']) });
    const first = await writeEntry('ana', { value: 20, lastSessionId: 'first' });
    const second = await writeEntry('ana', { value: 30, lastSessionId: 'second' });
    await deliverEvents(second, first);

    const notifications = await firestore.collection('notifications').orderBy('createdAt').get();
    expect(notifications.docs.map((notification) => notification.get('value'))).toEqual([20, 30]);
  });

  test('skips a mate who posted a lower value afterwards', async () => {
    const event = await writeEntry('ana', { ...WEEK_TOTAL, value: 30 });
    await writeEntry('ben', { ...WEEK_TOTAL, value: 20, updatedAt: new Date(Date.now() + 1000) });
    await deliverEvents(event);
    expect(await readDeliveries()).toEqual([]);
  });

  test('skips a member who joined afterwards', async () => {
    const event = await writeEntry('ana', { value: 30 });
    const joinedAt = new Date(Date.now() + 1000);
    await firestore.doc('groups/crew').update('members.cleo.joinedAt', joinedAt);
    await deliverEvents(event);
    expect(await readDeliveries()).toEqual(['newMax to ben']);
  });

  test('sends nothing about an actor who has left', async () => {
    const event = await writeEntry('ana', { value: 30 });
    await writeDocuments({ 'groups/crew': buildGroup(['ben', 'cleo']) });
    await deliverEvents(event);
    expect(await readDeliveries()).toEqual([]);
  });
});

describe('reads', () => {
  test.each([0, 300])(
    'are the group, the passed mate and one record among %i strangers',
    async (count) => {
      const userIds = ['ben', ...buildIds('stranger', count)];
      await writeDocuments(mapEntriesByPath(userIds.map((id) => buildEntry(id, { value: 20 }))));
      const event = await writeEntry('ana', { value: 30 });

      const { readCount } = await countOperations(() => deliverEvents(event));

      expect(readCount).toBe(3);
    },
  );
});
