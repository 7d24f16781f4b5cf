import { HistoryScreen } from '../../screens/progress/HistoryScreen';
import { SessionDetailScreen } from '../../screens/progress/SessionDetailScreen';

export const progressRoutes = [
  { name: 'History', path: 'history', component: HistoryScreen },
  { name: 'SessionDetail', path: 'history/:sessionId', component: SessionDetailScreen },
];
