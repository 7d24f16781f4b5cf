import { z } from 'zod';
import { defineCallable } from '../lib/callable.js';
import { runTransaction } from '../lib/firestore.js';
import { createRefusal } from '../lib/refusals.js';
import { createInvite } from './invites.js';
import { deleteMembership, documentIdSchema, getGroupAsOwner } from './membership.js';

const inputSchema = z.object({ groupId: documentIdSchema, memberId: documentIdSchema });

export const removeMember = defineCallable(inputSchema, (caller, { groupId, memberId }) =>
  runTransaction(async (transaction) => {
    const group = await getGroupAsOwner(transaction, groupId, caller.uid);
    if (memberId === caller.uid) throw createRefusal('selfRemoval');
    if (!group.get('memberIds').includes(memberId)) throw createRefusal('memberMissing');

    // The removed member knows the current code.
    const invite = await createInvite(transaction);
    transaction.update(group.ref, invite);
    deleteMembership(transaction, group, memberId);
    return { inviteCode: invite.inviteCode };
  }),
);
