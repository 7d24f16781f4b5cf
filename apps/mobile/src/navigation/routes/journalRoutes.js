import { MediaViewerScreen } from '../../screens/journal/MediaViewerScreen';

export const journalRoutes = [
  { name: 'MediaViewer', path: 'journal/:mediaId', component: MediaViewerScreen },
];
