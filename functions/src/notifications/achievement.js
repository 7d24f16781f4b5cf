import { getPeriodKey } from '../shared/periods.js';

/**
 * Describes what a write to a leaderboard entry achieved. Returns null for a deletion, for a
 * write that did not raise the value, such as a rename, and for a period that has ended.
 */
export function detectAchievement(previousEntry, entry, nowMs) {
  const previousValue = previousEntry?.value ?? 0;
  if (!entry || entry.value <= previousValue) return null;
  if (entry.periodKey !== getPeriodKey(entry.period, nowMs)) return null;

  return {
    // All the entries that one workout writes share this id.
    id: `${entry.userId}_${entry.lastSessionId}`,
    actorId: entry.userId,
    board: { metric: entry.metric, period: entry.period, periodKey: entry.periodKey },
    previousValue,
    value: entry.value,
    isNewMax: entry.metric === 'maxReps' && entry.period === 'all',
    achievedAt: entry.updatedAt,
  };
}

const precedesAchievement = (timestamp, { achievedAt }) =>
  timestamp.toMillis() <= achievedAt.toMillis();

/** Maps each user who was the actor's mate at the time of `achievement` to one shared group. */
export function mapMatesToGroupIds(achievement, groups) {
  const groupIdsByMate = new Map();
  for (const { id, memberIds, members } of groups) {
    const wasMember = (userId) => precedesAchievement(members[userId].joinedAt, achievement);
    if (!wasMember(achievement.actorId)) continue;
    for (const memberId of memberIds.filter(wasMember)) groupIdsByMate.set(memberId, id);
  }
  groupIdsByMate.delete(achievement.actorId);
  return groupIdsByMate;
}

/**
 * `entriesInRange` holds the mates' entries from `previousValue` up to, but excluding, `value`.
 * A trigger can run late, and a mate who entered that range afterwards was never passed.
 */
export function findPassedMateIds(achievement, entriesInRange) {
  return entriesInRange
    .filter((entry) => precedesAchievement(entry.updatedAt, achievement))
    .map((entry) => entry.userId);
}
