const { version } = require('./package.json');
const { listWidgetPlugins } = require('./plugins/widgetPlugins');
const brand = require('./src/config/brand.json');

const APPLICATION_ID = 'app.upcurl';
const CAMERA_PERMISSION_TEXT =
  'Upcurl uses the camera to count your sit-ups and for your journal. Nothing it sees leaves your phone.';

// Files are named with require.resolve, because the dev workspace loads this config from its own root.
module.exports = {
  name: 'Upcurl',
  slug: 'upcurl',
  scheme: 'upcurl',
  version,
  platforms: ['ios', 'android', 'web'],
  // The app locks every screen but the Counter to portrait at run time.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: brand.canvas,
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSCameraUsageDescription: CAMERA_PERMISSION_TEXT,
      // By default AsyncStorage opts out of device backups, so a restored iPhone would lose every workout.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/logo.png'),
      backgroundColor: brand.canvas,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    bundler: 'metro',
    output: 'single',
    themeColor: brand.canvas,
    favicon: require.resolve('./assets/favicon.png'),
  },
  plugins: [
    [require.resolve('./plugins/withAsyncStorageSize'), { sizeMb: 256 }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    require.resolve('./plugins/withLegacyPhotoPermission'),
    'expo-localization',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/logo.png'),
        imageWidth: 240,
        backgroundColor: brand.canvas,
      },
    ],
    'expo-video',
    ['react-native-fast-tflite', { enableCoreMLDelegate: true, enableAndroidGpuLibraries: true }],
    ...listWidgetPlugins(APPLICATION_ID),
  ],
};
