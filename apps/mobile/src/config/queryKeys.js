export const queryKeys = {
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

  plan: ['plan'],

  assessment: ['assessment'],

  sessions: {
    all: ['sessions'],
    summaries: ['sessions', 'summaries'],
    detail: (sessionId) => ['sessions', 'detail', sessionId],
  },
};
