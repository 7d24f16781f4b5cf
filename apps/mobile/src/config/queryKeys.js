export const queryKeys = {
  account: ['account'],

  // Keys hold the user's id, so that one account can never read another's cached data.
  community: {
    all: ['community'],
    isConnected: ['community', 'isConnected'],
    profile: (userId) => ['community', userId, 'profile'],
    uploads: (userId) => ['community', userId, 'uploads'],
    syncTask: (userId, name, inputs) => ['community', userId, 'syncTask', name, inputs],
    worldBoard: (userId, filters) => ['community', userId, 'worldBoard', filters],
    worldRank: (userId, filters) => ['community', userId, 'worldRank', filters],
    groups: (userId) => ['community', userId, 'groups'],
    groupBoard: (userId, groupId, board) => ['community', userId, 'groupBoard', groupId, board],
    messages: (userId, groupId) => ['community', userId, 'messages', groupId],
    messageDraft: (userId, groupId) => ['community', userId, 'messageDraft', groupId],
    notifications: (userId) => ['community', userId, 'notifications'],
    unread: (userId) => ['community', userId, 'unread'],
  },

  journal: {
    lists: ['journal', 'lists'],
    items: ['journal', 'lists', 'items'],
    unsavedCaptures: ['journal', 'lists', 'unsavedCaptures'],
    uri: (mediaId) => ['journal', 'uri', mediaId],
    thumbnail: (mediaId) => ['journal', 'thumbnail', mediaId],
  },

  profile: ['profile'],

  draft: ['draft'],

  settings: ['settings'],

  premium: {
    entitlement: ['premium', 'entitlement'],
    products: ['premium', 'products'],
  },

  customWorkouts: ['customWorkouts'],

  licenses: ['licenses'],

  plan: ['plan'],

  assessment: ['assessment'],

  sessions: {
    all: ['sessions'],
    summaries: ['sessions', 'summaries'],
    detail: (sessionId) => ['sessions', 'detail', sessionId],
  },
};
