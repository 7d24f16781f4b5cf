import { z } from 'zod';
import { defineCallable } from '../lib/callable.js';
import { runTransaction } from '../lib/firestore.js';
import { deleteMembership, documentIdSchema, getGroupAsMember } from './membership.js';

const inputSchema = z.object({ groupId: documentIdSchema });

export const leaveGroup = defineCallable(inputSchema, (caller, { groupId }) =>
  runTransaction(async (transaction) => {
    const group = await getGroupAsMember(transaction, groupId, caller.uid);
    deleteMembership(transaction, group, caller.uid);
    return { groupId };
  }),
);
