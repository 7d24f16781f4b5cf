const widgetNames = require('../src/widgets/widgetNames.json');

const STREAK_DESCRIPTION = 'Your streak and today’s reps.';
const PROGRESS_DESCRIPTION = 'Your streak, rep totals, and last and next workout.';

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // Android's shortest period. It bounds how late a widget turns over after midnight.
  updatePeriodMillis: 30 * 60 * 1000,
};

const ANDROID_OPTIONS = {
  fonts: [
    require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  ],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: widgetNames.android.small,
      label: 'Streak',
      description: STREAK_DESCRIPTION,
      previewImage: require.resolve('../assets/widget-small.png'),
      minWidth: '110dp',
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      name: widgetNames.android.medium,
      label: 'Progress',
      description: PROGRESS_DESCRIPTION,
      previewImage: require.resolve('../assets/widget-medium.png'),
      minWidth: '270dp',
      targetCellWidth: 4,
    },
  ],
};

const createIosOptions = (applicationId) => ({
  bundleIdentifier: `${applicationId}.widgets`,
  groupIdentifier: `group.${applicationId}`,
  widgets: [
    {
      name: widgetNames.ios,
      displayName: 'Progress',
      description: PROGRESS_DESCRIPTION,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
});

/** Returns the entries that the home screen widgets add to the app config's `plugins`. */
const listWidgetPlugins = (applicationId) => [
  require.resolve('./withoutLiveActivities'),
  ['expo-widgets', createIosOptions(applicationId)],
  ['react-native-android-widget', ANDROID_OPTIONS],
];

module.exports = { listWidgetPlugins };
