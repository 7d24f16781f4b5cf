export const creatorRoutes = [
  {
    name: 'CustomWorkout',
    path: 'custom-workouts/:workoutId',
    getComponent: () => require('../../screens/creator/CustomWorkoutScreen').CustomWorkoutScreen,
  },
  {
    name: 'WorkoutCreator',
    path: 'creator',
    getComponent: () => require('../../screens/creator/WorkoutCreatorScreen').WorkoutCreatorScreen,
    // The drag handles lie inside the edge zone of the iOS back swipe.
    options: { gestureEnabled: false },
  },
];
