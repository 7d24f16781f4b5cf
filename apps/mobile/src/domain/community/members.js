const FORMER_MEMBER_NAME = 'A former member';

/** Messages and notifications hold only ids, so a rename shows everywhere at once. */
export const getMemberName = (group, userId) =>
  group?.members[userId]?.displayName ?? FORMER_MEMBER_NAME;

/** Returns a group that the notification's actor is still in, preferring the one it names. */
export function findActorGroup(groups, { actorId, groupId }) {
  const sharedGroups = groups.filter(({ members }) => actorId in members);
  return sharedGroups.find(({ id }) => id === groupId) ?? sharedGroups[0] ?? null;
}
