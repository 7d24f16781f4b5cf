import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { buildQuery, getDocumentRef } from '../lib/firestore.js';
import { createRefusal } from '../lib/refusals.js';
import { COLLECTIONS } from '../shared/collections.js';
import { MAX_GROUPS_PER_USER } from '../shared/groups.js';
import { selectUserGroups } from '../shared/queries.js';

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Returns the record to store in `group.members`, if `userId` may be in one more group. */
export async function prepareNewMember(transaction, userId) {
  const [profile, groups] = await Promise.all([
    transaction.get(getDocumentRef(COLLECTIONS.profiles, userId)),
    transaction.get(buildQuery(selectUserGroups(userId)).select()),
  ]);
  if (!profile.exists) throw createRefusal('profileMissing');
  if (groups.size >= MAX_GROUPS_PER_USER) throw createRefusal('tooManyGroups');

  const { displayName, socialLinks } = profile.data();
  return { displayName, socialLinks, joinedAt: Timestamp.now() };
}

/** A missing group gives the same error as another user's group, so ids cannot be probed. */
export async function getGroupAsMember(transaction, groupId, userId) {
  const group = await transaction.get(getDocumentRef(COLLECTIONS.groups, groupId));
  if (!group.get('memberIds')?.includes(userId)) throw createRefusal('notMember');
  return group;
}

export async function getGroupAsOwner(transaction, groupId, userId) {
  const group = await getGroupAsMember(transaction, groupId, userId);
  if (group.get('ownerId') !== userId) throw createRefusal('notOwner');
  return group;
}

export function deleteMembership(transaction, group, userId) {
  const { ownerId, memberIds, members } = group.data();
  const remainingIds = memberIds.filter((memberId) => memberId !== userId);
  if (remainingIds.length === 0) {
    transaction.delete(group.ref);
    return;
  }
  transaction.update(group.ref, {
    // memberIds is in join order, so index 0 is the longest-standing member.
    ownerId: ownerId === userId ? remainingIds[0] : ownerId,
    memberIds: remainingIds,
    members: Object.fromEntries(remainingIds.map((memberId) => [memberId, members[memberId]])),
  });
}
