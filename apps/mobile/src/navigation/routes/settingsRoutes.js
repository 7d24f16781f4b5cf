import { CustomWorkoutScreen } from '../../screens/creator/CustomWorkoutScreen';
import { WorkoutCreatorScreen } from '../../screens/creator/WorkoutCreatorScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { PrivacyScreen, TermsScreen } from '../../screens/settings/LegalScreens';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'EditProfile', path: 'settings/profile', component: EditProfileScreen },
  { name: 'Privacy', path: 'privacy', component: PrivacyScreen },
  { name: 'Terms', path: 'terms', component: TermsScreen },
  { name: 'Licenses', path: 'licenses', component: LicensesScreen },
  { name: 'CustomWorkout', path: 'custom-workouts/:workoutId', component: CustomWorkoutScreen },
  {
    name: 'WorkoutCreator',
    path: 'creator',
    component: WorkoutCreatorScreen,
    // The drag handles lie inside the edge zone of the iOS back swipe.
    options: { gestureEnabled: false },
  },
];
