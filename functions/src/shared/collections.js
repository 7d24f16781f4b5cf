export const COLLECTIONS = {
  achievements: 'achievements',
  deletedAccounts: 'deletedAccounts',
  failedJoins: 'failedJoins',
  groups: 'groups',
  leaderboard: 'leaderboard',
  messages: 'messages',
  notifications: 'notifications',
  profiles: 'profiles',
  reports: 'reports',
  sentMessages: 'sentMessages',
};

export function getMessagesPath(groupId) {
  return `${COLLECTIONS.groups}/${groupId}/${COLLECTIONS.messages}`;
}
