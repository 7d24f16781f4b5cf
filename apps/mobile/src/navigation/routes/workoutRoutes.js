export const workoutRoutes = [
  {
    name: 'Counter',
    path: 'counter',
    getComponent: () => require('../../screens/workouts/CounterScreen').CounterScreen,
    isTransient: true,
    allowsLandscape: true,
  },
  {
    name: 'Summary',
    path: 'summary',
    getComponent: () => require('../../screens/workouts/SummaryScreen').SummaryScreen,
    isTransient: true,
  },
];
