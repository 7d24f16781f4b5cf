import { z } from 'zod';
import { defineCallable } from '../lib/callable.js';
import { runTransaction } from '../lib/firestore.js';
import { createInvite } from './invites.js';
import { documentIdSchema, getGroupAsOwner } from './membership.js';

const inputSchema = z.object({ groupId: documentIdSchema });

export const renewInvite = defineCallable(inputSchema, (caller, { groupId }) =>
  runTransaction(async (transaction) => {
    const group = await getGroupAsOwner(transaction, groupId, caller.uid);
    const invite = await createInvite(transaction);
    transaction.update(group.ref, invite);
    return { inviteCode: invite.inviteCode };
  }),
);
