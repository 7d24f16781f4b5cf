import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { deleteMembership } from '../groups/membership.js';
import { defineCallable } from '../lib/callable.js';
import {
  buildQuery,
  getDocumentRef,
  getExpiryTimestamp,
  runTransaction,
} from '../lib/firestore.js';
import { createRefusal } from '../lib/refusals.js';
import { COLLECTIONS } from '../shared/collections.js';
import { selectAccountDocuments, selectUserGroups } from '../shared/queries.js';

const MAX_SIGN_IN_AGE_SEC = 5 * 60;
const DELETE_BATCH_SIZE = 500;
// Longer than an ID token, which stays valid for up to an hour after its user is deleted.
const TOMBSTONE_LIFETIME_DAYS = 1;

/** Entries and joins need a profile, and the tombstone forbids creating a new one. */
function replaceProfileWithTombstone(userId, tombstoneRef) {
  return getFirestore()
    .batch()
    .set(tombstoneRef, {})
    .delete(getDocumentRef(COLLECTIONS.profiles, userId))
    .delete(getDocumentRef(COLLECTIONS.failedJoins, userId))
    .commit();
}

function leaveAllGroups(userId) {
  return runTransaction(async (transaction) => {
    const groups = await transaction.get(buildQuery(selectUserGroups(userId)));
    for (const group of groups.docs) deleteMembership(transaction, group, userId);
  });
}

async function deleteDocuments(spec) {
  const query = buildQuery(spec).select().limit(DELETE_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = getFirestore().batch();
    for (const document of page.docs) batch.delete(document.ref);
    await batch.commit();
  }
}

async function deleteAuthUser(userId) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Every step is idempotent, and the Auth user goes last so that the caller can always retry. */
async function deleteCallerAccount({ uid: userId, token }) {
  const signInAgeSec = Date.now() / 1000 - token.auth_time;
  if (signInAgeSec > MAX_SIGN_IN_AGE_SEC) throw createRefusal('staleSignIn');

  const tombstoneRef = getDocumentRef(COLLECTIONS.deletedAccounts, userId);
  await replaceProfileWithTombstone(userId, tombstoneRef);
  // Without memberships, no message, report or notification can be added during the next step.
  await leaveAllGroups(userId);
  await Promise.all(selectAccountDocuments(userId).map(deleteDocuments));
  await deleteAuthUser(userId);
  await tombstoneRef.set({ expiresAt: getExpiryTimestamp(TOMBSTONE_LIFETIME_DAYS) });
  return { userId };
}

export const deleteAccount = defineCallable(z.object({}), deleteCallerAccount, {
  timeoutSeconds: 300,
});
