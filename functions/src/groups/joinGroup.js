import { z } from 'zod';
import { defineCallable } from '../lib/callable.js';
import { getDocumentRef, runTransaction } from '../lib/firestore.js';
import { hasExpired, readRateWindow } from '../lib/rateWindow.js';
import { createRefusal } from '../lib/refusals.js';
import { COLLECTIONS } from '../shared/collections.js';
import {
  inviteCodeSchema,
  MAX_FAILED_JOINS_PER_HOUR,
  MAX_GROUP_MEMBERS,
} from '../shared/groups.js';
import { findGroupByInviteCode } from './invites.js';
import { prepareNewMember } from './membership.js';

const RATE_LIMIT_WINDOW_MS = 60 * 60 * 1000;

const inputSchema = z.object({ code: inviteCodeSchema });

async function addMembership(transaction, group, userId) {
  const { memberIds, members, inviteExpiresAt } = group.data();
  if (memberIds.includes(userId)) return;
  if (hasExpired(inviteExpiresAt)) throw createRefusal('inviteExpired');
  if (memberIds.length >= MAX_GROUP_MEMBERS) throw createRefusal('groupFull');

  const member = await prepareNewMember(transaction, userId);
  transaction.update(group.ref, {
    memberIds: [...memberIds, userId],
    members: { ...members, [userId]: member },
  });
}

export const joinGroup = defineCallable(inputSchema, async (caller, { code }) => {
  const groupId = await runTransaction(async (transaction) => {
    const failedJoinsRef = getDocumentRef(COLLECTIONS.failedJoins, caller.uid);
    const failedJoins = await readRateWindow(transaction, failedJoinsRef, RATE_LIMIT_WINDOW_MS);
    if (failedJoins.count >= MAX_FAILED_JOINS_PER_HOUR) throw createRefusal('tooManyFailedJoins');

    const group = await findGroupByInviteCode(transaction, code);
    if (!group) {
      // Throwing here would roll back the increment.
      failedJoins.incrementCount();
      return null;
    }
    await addMembership(transaction, group, caller.uid);
    return group.id;
  });
  if (!groupId) throw createRefusal('inviteInvalid');
  return { groupId };
});
