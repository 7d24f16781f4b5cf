import { SummaryScreen } from '../../screens/workouts/SummaryScreen';

export const workoutRoutes = [
  {
    name: 'Counter',
    path: 'counter',
    // Required on first use, so that start-up does not load the camera and the model.
    getComponent: () => require('../../screens/workouts/CounterScreen').CounterScreen,
    isTransient: true,
    allowsLandscape: true,
  },
  { name: 'Summary', path: 'summary', component: SummaryScreen, isTransient: true },
];
