export const journalRoutes = [
  {
    name: 'MediaViewer',
    path: 'journal/:mediaId',
    getComponent: () => require('../../screens/journal/MediaViewerScreen').MediaViewerScreen,
  },
];
