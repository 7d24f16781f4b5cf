import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../lib/callable.js';
import { runTransaction } from '../lib/firestore.js';
import { COLLECTIONS } from '../shared/collections.js';
import { groupNameSchema } from '../shared/groups.js';
import { createInvite } from './invites.js';
import { prepareNewMember } from './membership.js';

const inputSchema = z.object({ name: groupNameSchema });

export const createGroup = defineCallable(inputSchema, (caller, { name }) =>
  runTransaction(async (transaction) => {
    const owner = await prepareNewMember(transaction, caller.uid);
    const invite = await createInvite(transaction);
    const groupRef = getFirestore().collection(COLLECTIONS.groups).doc();
    transaction.create(groupRef, {
      name,
      ownerId: caller.uid,
      memberIds: [caller.uid],
      members: { [caller.uid]: owner },
      chatChannelId: groupRef.id,
      ...invite,
    });
    return { groupId: groupRef.id };
  }),
);
