import { HistoryScreen } from '../../screens/progress/HistoryScreen';

export const progressRoutes = [{ name: 'History', path: 'history', component: HistoryScreen }];
