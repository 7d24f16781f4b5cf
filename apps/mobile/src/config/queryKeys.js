export const queryKeys = {
  profile: ['profile'],

  settings: ['settings'],

  sessions: {
    all: ['sessions'],
    summaries: ['sessions', 'summaries'],
    detail: (sessionId) => ['sessions', 'detail', sessionId],
  },
};
