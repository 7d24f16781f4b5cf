import { beforeEach, describe, expect, test } from 'vitest';
import { joinGroup } from '../src/groups/joinGroup.js';
import {
  MAX_FAILED_JOINS_PER_HOUR,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
} from '../src/shared/groups.js';
import { buildGroup, buildIds, buildProfile } from './support/documents.js';
import { callAs, clearFirestore, readDocument, writeDocuments } from './support/isolatedProject.js';

const SOCIAL_LINKS = [{ platform: 'strava', handle: '123' }];

const readMemberIds = async () => (await readDocument('groups/crew')).memberIds;

/** Resolves to the joined group's id, or to the reason for the refusal. */
async function attemptJoin(userId, code = 'ABCD2345') {
  try {
    return (await callAs(userId, joinGroup, { code })).groupId;
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

function writeFailedJoins(count, expiresInMs) {
  const expiresAt = new Date(Date.now() + expiresInMs);
  return writeDocuments({ 'failedJoins/stranger': { count, expiresAt } });
}

beforeEach(async () => {
  await clearFirestore();
  await writeDocuments({
    'profiles/stranger': buildProfile('stranger', { socialLinks: SOCIAL_LINKS }),
    'groups/crew': buildGroup(['owner', 'member']),
  });
});

describe('joinGroup', () => {
  test.each(['ABCD2345', ' abcd 2345 ', 'upcurl://join/ABCD2345'])(
    'adds a stranger who gives %j',
    async (code) => {
      expect(await attemptJoin('stranger', code)).toBe('crew');
      expect(await readMemberIds()).toEqual(['owner', 'member', 'stranger']);
    },
  );

  test('copies only the name and social links into the group', async () => {
    await attemptJoin('stranger');
    expect((await readDocument('groups/crew')).members.stranger).toEqual({
      displayName: 'Name of stranger',
      socialLinks: SOCIAL_LINKS,
      joinedAt: expect.anything(),
    });
  });

  test.each(['owner', 'member'])('returns the group unchanged to its %s', async (userId) => {
    expect(await attemptJoin(userId)).toBe('crew');
    expect(await readMemberIds()).toEqual(['owner', 'member']);
  });

  test.each([
    [null, 'ABCD2345', 'signedOut'],
    ['deleted', 'ABCD2345', 'profileMissing'],
    ['stranger', 'ZZZZ9999', 'inviteInvalid'],
    ['stranger', 'ABC', 'invalidInput'],
  ])('refuses caller %s with code %s as %s', async (userId, code, reason) => {
    expect(await attemptJoin(userId, code)).toBe(reason);
  });

  test('refuses an expired code', async () => {
    const inviteExpiresAt = new Date(Date.now() - 1);
    await writeDocuments({ 'groups/crew': buildGroup(['owner'], { inviteExpiresAt }) });
    expect(await attemptJoin('stranger')).toBe('inviteExpired');
  });

  test('refuses a caller who is in the most groups allowed', async () => {
    const group = buildGroup(['stranger'], { inviteCode: 'EFGH6789' });
    const paths = buildIds('groups/own', MAX_GROUPS_PER_USER);
    await writeDocuments(Object.fromEntries(paths.map((path) => [path, group])));
    expect(await attemptJoin('stranger')).toBe('tooManyGroups');
  });

  test('holds the member cap under simultaneous joins', async () => {
    const joinerIds = buildIds('joiner', 4);
    await writeDocuments({
      'groups/crew': buildGroup(buildIds('member', MAX_GROUP_MEMBERS - 1)),
      ...Object.fromEntries(joinerIds.map((id) => [`profiles/${id}`, buildProfile(id)])),
    });

    const outcomes = await Promise.all(joinerIds.map((userId) => attemptJoin(userId)));

    expect(outcomes.toSorted()).toEqual(['crew', 'groupFull', 'groupFull', 'groupFull']);
    expect(await readMemberIds()).toHaveLength(MAX_GROUP_MEMBERS);
  });
});

describe('the rate limit on wrong codes', () => {
  test('refuses even a valid code once it is reached', async () => {
    for (let count = 0; count < MAX_FAILED_JOINS_PER_HOUR; count += 1) {
      expect(await attemptJoin('stranger', 'ZZZZ9999')).toBe('inviteInvalid');
    }
    expect(await attemptJoin('stranger')).toBe('tooManyFailedJoins');
  });

  test('holds under simultaneous guesses', async () => {
    await writeFailedJoins(MAX_FAILED_JOINS_PER_HOUR - 1, 600_000);
    const guesses = ['ZZZZ9998', 'ZZZZ9999'].map((code) => attemptJoin('stranger', code));
    const outcomes = await Promise.all(guesses);
    expect(outcomes.toSorted()).toEqual(['inviteInvalid', 'tooManyFailedJoins']);
  });

  test('resets when its window ends', async () => {
    await writeFailedJoins(MAX_FAILED_JOINS_PER_HOUR, -1);
    expect(await attemptJoin('stranger')).toBe('crew');
  });
});
