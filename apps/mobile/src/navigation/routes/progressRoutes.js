export const progressRoutes = [
  {
    name: 'History',
    path: 'history',
    getComponent: () => require('../../screens/progress/HistoryScreen').HistoryScreen,
  },
  {
    name: 'SessionDetail',
    path: 'history/:sessionId',
    getComponent: () => require('../../screens/progress/SessionDetailScreen').SessionDetailScreen,
  },
];
