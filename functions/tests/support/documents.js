import { getEntryId } from '../../src/shared/leaderboard.js';
import { DAY_MS, getPeriodKey } from '../../src/shared/periods.js';

export function buildProfile(userId, overrides) {
  return {
    displayName: `Name of ${userId}`.slice(0, 24),
    country: 'SE',
    level: 'beginner',
    socialLinks: [],
    blockedUserIds: [],
    ...overrides,
  };
}

export function buildEntry(userId, overrides = {}) {
  const { metric = 'maxReps', period = 'all', value = 30 } = overrides;
  const { displayName, country, level } = buildProfile(userId);
  return {
    userId,
    displayName,
    country,
    level,
    metric,
    period,
    periodKey: getPeriodKey(period, Date.now()),
    value,
    lastSessionId: 'session-1',
    updatedAt: new Date(),
    ...(metric === 'totalReps' && { subtotals: { phone: value }, lastInstallId: 'phone' }),
    ...overrides,
  };
}

export function getEntryPath(entry) {
  return `leaderboard/${getEntryId(entry)}`;
}

export function mapEntriesByPath(entries) {
  return Object.fromEntries(entries.map((entry) => [getEntryPath(entry), entry]));
}

/** The first of `memberIds` owns the group. */
export function buildGroup(memberIds, overrides) {
  const buildMember = (userId) => ({
    displayName: buildProfile(userId).displayName,
    socialLinks: [],
    joinedAt: new Date(Date.now() - DAY_MS),
  });
  return {
    name: 'Morning crew',
    ownerId: memberIds[0],
    memberIds,
    members: Object.fromEntries(memberIds.map((userId) => [userId, buildMember(userId)])),
    chatChannelId: 'crew',
    inviteCode: 'ABCD2345',
    inviteExpiresAt: new Date(Date.now() + DAY_MS),
    ...overrides,
  };
}

export function buildIds(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}
