export const settingsRoutes = [
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  },
  {
    name: 'EditProfile',
    path: 'settings/profile',
    getComponent: () => require('../../screens/settings/EditProfileScreen').EditProfileScreen,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    getComponent: () => require('../../screens/settings/LegalScreens').PrivacyScreen,
  },
  {
    name: 'Terms',
    path: 'terms',
    getComponent: () => require('../../screens/settings/LegalScreens').TermsScreen,
  },
  {
    name: 'Licenses',
    path: 'licenses',
    getComponent: () => require('../../screens/settings/LicensesScreen').LicensesScreen,
  },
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
