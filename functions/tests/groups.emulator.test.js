import { beforeEach, describe, expect, test } from 'vitest';
import { createGroup } from '../src/groups/createGroup.js';
import { leaveGroup } from '../src/groups/leaveGroup.js';
import { onGroupDeleted } from '../src/groups/onGroupDeleted.js';
import { removeMember } from '../src/groups/removeMember.js';
import { renewInvite } from '../src/groups/renewInvite.js';
import { MAX_GROUPS_PER_USER } from '../src/shared/groups.js';
import { DAY_MS } from '../src/shared/periods.js';
import { buildGroup, buildProfile } from './support/documents.js';
import {
  buildRefusal,
  callAs,
  clearFirestore,
  readCollection,
  readDocument,
  writeDocuments,
} from './support/isolatedProject.js';

const groupId = 'crew';
const readGroup = () => readDocument('groups/crew');
const getInviteLifetimeDays = (group) => (group.inviteExpiresAt.toMillis() - Date.now()) / DAY_MS;

beforeEach(async () => {
  await clearFirestore();
  await writeDocuments({
    'profiles/owner': buildProfile('owner'),
    'profiles/member': buildProfile('member'),
    'profiles/stranger': buildProfile('stranger'),
    'groups/crew': buildGroup(['owner', 'member', 'newest']),
  });
});

describe('createGroup', () => {
  async function createAndReadGroup(userId, input = { name: 'Night owls' }) {
    const response = await callAs(userId, createGroup, input);
    return readDocument(`groups/${response.groupId}`);
  }

  test.each(['owner', 'member', 'stranger'])(
    'makes %s the owner of a new group',
    async (userId) => {
      expect(await createAndReadGroup(userId, { name: ' Night owls ' })).toMatchObject({
        name: 'Night owls',
        ownerId: userId,
        memberIds: [userId],
        members: { [userId]: { displayName: `Name of ${userId}`, socialLinks: [] } },
      });
    },
  );

  test('generates an invite code without ambiguous characters', async () => {
    const group = await createAndReadGroup('stranger');

    expect(group.inviteCode).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  test('sets the invite to expire in 14 days', async () => {
    expect(getInviteLifetimeDays(await createAndReadGroup('stranger'))).toBeCloseTo(14, 2);
  });

  test('drops roles and premium fields from the input', async () => {
    const group = await createAndReadGroup('member', {
      name: 'Owls',
      ownerId: 'owner',
      premium: true,
    });
    expect(group.ownerId).toBe('member');
    expect(group).not.toHaveProperty('premium');
  });

  test.each(['ab', 'a'.repeat(31), 7, undefined])('refuses the name %j', async (name) => {
    await expect(callAs('owner', createGroup, { name })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'name' },
    });
  });

  test.each([
    [null, 'signedOut'],
    ['deleted', 'profileMissing'],
  ])('refuses caller %s with %s', async (userId, reason) => {
    await expect(createAndReadGroup(userId)).rejects.toMatchObject(buildRefusal(reason));
  });

  test('refuses a caller who is in the most groups allowed', async () => {
    for (let count = 0; count < MAX_GROUPS_PER_USER; count += 1)
      await createAndReadGroup('stranger');
    await expect(createAndReadGroup('stranger')).rejects.toMatchObject(
      buildRefusal('tooManyGroups'),
    );
  });
});

describe('leaveGroup', () => {
  test('removes a member and their copied profile', async () => {
    await callAs('member', leaveGroup, { groupId });
    const group = await readGroup();
    expect(group).toMatchObject({ ownerId: 'owner', memberIds: ['owner', 'newest'] });
    expect(group.members).not.toHaveProperty('member');
  });

  test("hands an owner's group to the longest-standing member", async () => {
    await callAs('owner', leaveGroup, { groupId });
    expect(await readGroup()).toMatchObject({ ownerId: 'member', memberIds: ['member', 'newest'] });
  });

  test('deletes the group when its last member leaves', async () => {
    await writeDocuments({ 'groups/crew': buildGroup(['owner']) });
    await callAs('owner', leaveGroup, { groupId });
    expect(await readGroup()).toBeUndefined();
  });

  test.each([
    ['stranger', 'crew', 'notMember'],
    ['owner', 'missing', 'notMember'],
    ['owner', 'crew/messages/first', 'invalidInput'],
    [null, 'crew', 'signedOut'],
  ])('refuses caller %s for group %s with %s', async (userId, targetId, reason) => {
    const call = callAs(userId, leaveGroup, { groupId: targetId });
    await expect(call).rejects.toMatchObject(buildRefusal(reason));
  });
});

describe('onGroupDeleted', () => {
  test("deletes that group's messages and no others", async () => {
    await writeDocuments({ 'groups/crew/messages/a': {}, 'groups/other/messages/a': {} });
    await onGroupDeleted.run({ params: { groupId } });
    expect(await readCollection('groups/crew/messages')).toHaveLength(0);
    expect(await readCollection('groups/other/messages')).toHaveLength(1);
  });
});

describe('removeMember', () => {
  test('lets the owner remove a member', async () => {
    await callAs('owner', removeMember, { groupId, memberId: 'member' });
    expect((await readGroup()).memberIds).toEqual(['owner', 'newest']);
  });

  test('changes the invite code', async () => {
    await callAs('owner', removeMember, { groupId, memberId: 'member' });
    expect((await readGroup()).inviteCode).not.toBe('ABCD2345');
  });

  test.each([
    ['member', 'newest', 'notOwner'],
    ['stranger', 'member', 'notMember'],
    [null, 'member', 'signedOut'],
    ['owner', 'owner', 'selfRemoval'],
    ['owner', 'stranger', 'memberMissing'],
  ])('refuses caller %s removing %s with %s', async (userId, memberId, reason) => {
    const call = callAs(userId, removeMember, { groupId, memberId, role: 'owner' });
    await expect(call).rejects.toMatchObject(buildRefusal(reason));
  });
});

describe('renewInvite', () => {
  test('stores and returns a new code', async () => {
    const { inviteCode } = await callAs('owner', renewInvite, { groupId });

    expect(inviteCode).not.toBe('ABCD2345');
    expect((await readGroup()).inviteCode).toBe(inviteCode);
  });

  test('sets the invite to expire in 14 days', async () => {
    await callAs('owner', renewInvite, { groupId });

    expect(getInviteLifetimeDays(await readGroup())).toBeCloseTo(14, 2);
  });

  test.each([
    ['member', 'notOwner'],
    ['stranger', 'notMember'],
    [null, 'signedOut'],
  ])('refuses caller %s with %s', async (userId, reason) => {
    const call = callAs(userId, renewInvite, { groupId });
    await expect(call).rejects.toMatchObject(buildRefusal(reason));
  });
});
