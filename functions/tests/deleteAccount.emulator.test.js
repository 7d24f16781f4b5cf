import { getAuth } from 'firebase-admin/auth';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { deleteAccount } from '../src/accounts/deleteAccount.js';
import {
  buildEntry,
  buildGroup,
  buildIds,
  buildProfile,
  mapEntriesByPath,
} from './support/documents.js';
import {
  buildRefusal,
  callAs,
  clearFirestore,
  firestore,
  readCollection,
  readDocument,
  writeDocuments,
} from './support/isolatedProject.js';
import { COLLECTIONS } from '../src/shared/collections.js';

// Olga owns the group, Max is its member, and Sam is a stranger to it.
const USER_IDS = ['uid-olga', 'uid-max', 'uid-sam'];

function buildAccountDocuments(userId) {
  return {
    [`profiles/${userId}`]: buildProfile(userId),
    [`failedJoins/${userId}`]: { count: 1 },
    [`achievements/${userId}_session`]: { actorId: userId },
    [`notifications/to-${userId}`]: { userId, actorId: 'other' },
    [`notifications/about-${userId}`]: { userId: 'other', actorId: userId },
    [`reports/by-${userId}`]: { reporterId: userId, senderId: 'other' },
    [`reports/about-${userId}`]: { reporterId: 'other', senderId: userId },
    [`groups/crew/messages/${userId}`]: { senderId: userId },
    [`groups/former/messages/${userId}`]: { senderId: userId },
    ...mapEntriesByPath([buildEntry(userId), buildEntry(userId, { period: 'week' })]),
  };
}

/** Returns the path of each document that mentions `userId`. */
async function findMentions(userId) {
  const snapshots = await Promise.all(
    Object.values(COLLECTIONS).map((id) => firestore.collectionGroup(id).get()),
  );
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(userId))
    .map((document) => document.ref.path);
}

async function listAuthUserIds() {
  return (await getAuth().listUsers()).users.map((user) => user.uid);
}

beforeEach(async () => {
  await Promise.all([clearFirestore(), getAuth().deleteUsers(USER_IDS)]);
  await getAuth().importUsers(USER_IDS.map((uid) => ({ uid })));
  await writeDocuments({
    'groups/crew': buildGroup(['uid-olga', 'uid-max']),
    'groups/solo': buildGroup(['uid-olga']),
    ...Object.assign({}, ...USER_IDS.map(buildAccountDocuments)),
  });
});

afterEach(() => vi.restoreAllMocks());

describe('deleteAccount', () => {
  test.each([
    ['an owner', 'uid-olga'],
    ['a member', 'uid-max'],
    ['a stranger', 'uid-sam'],
  ])('leaves only a tombstone of %s', async (_role, userId) => {
    await callAs(userId, deleteAccount);
    expect(await findMentions(userId)).toEqual([`deletedAccounts/${userId}`]);
    expect(await listAuthUserIds()).not.toContain(userId);
  });

  test('touches no other account, even one named in the input', async () => {
    const expectedPaths = await findMentions('uid-max');
    await callAs('uid-olga', deleteAccount, { userId: 'uid-max' });
    expect(await findMentions('uid-max')).toEqual(expectedPaths);
    expect(await listAuthUserIds()).toContain('uid-max');
  });

  test('leaves only the group that has another member, who becomes its owner', async () => {
    await callAs('uid-olga', deleteAccount);
    expect(await readCollection('groups')).toMatchObject([{ ownerId: 'uid-max' }]);
  });

  test('deletes more messages than one batch holds', async () => {
    const paths = buildIds('groups/crew/messages/extra', 501);
    await writeDocuments(Object.fromEntries(paths.map((path) => [path, { senderId: 'uid-max' }])));
    await callAs('uid-max', deleteAccount);
    expect(await findMentions('uid-max')).toEqual(['deletedAccounts/uid-max']);
  });

  test.each([
    ['leaving groups', () => vi.spyOn(firestore, 'runTransaction')],
    ['deleting the Auth user', () => vi.spyOn(getAuth(), 'deleteUser')],
  ])('finishes on a retry after failing at %s', async (_step, spyOnStep) => {
    spyOnStep().mockRejectedValueOnce(new Error('unavailable'));
    await expect(callAs('uid-olga', deleteAccount)).rejects.toThrow('unavailable');
    expect(await listAuthUserIds()).toContain('uid-olga');

    await callAs('uid-olga', deleteAccount);

    expect(await findMentions('uid-olga')).toEqual(['deletedAccounts/uid-olga']);
    expect(await listAuthUserIds()).not.toContain('uid-olga');
  });

  test('keeps the tombstone from expiring while the Auth user exists', async () => {
    vi.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
    await expect(callAs('uid-olga', deleteAccount)).rejects.toThrow('unavailable');
    expect(await readDocument('deletedAccounts/uid-olga')).toEqual({});
  });

  test('succeeds when repeated after a lost reply', async () => {
    await callAs('uid-olga', deleteAccount);
    await expect(callAs('uid-olga', deleteAccount)).resolves.toEqual({ userId: 'uid-olga' });
  });

  test('refuses a sign-in older than five minutes', async () => {
    const call = callAs('uid-olga', deleteAccount, {}, { signInAgeSec: 301 });
    await expect(call).rejects.toMatchObject(buildRefusal('staleSignIn'));
    expect(await readDocument('profiles/uid-olga')).toBeDefined();
  });

  test('refuses a signed-out caller', async () => {
    await expect(callAs(null, deleteAccount)).rejects.toMatchObject(buildRefusal('signedOut'));
  });
});
