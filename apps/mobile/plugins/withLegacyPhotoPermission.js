const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const PERMISSION_ATTRIBUTES = {
  'android:name': PERMISSION_NAME,
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** Before Android 10, expo-image-picker opens the camera only with the storage permission. */
function withLegacyPhotoPermission(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      (permission) => permission.$['android:name'] !== PERMISSION_NAME,
    );
    manifest['uses-permission'] = [...otherPermissions, { $: PERMISSION_ATTRIBUTES }];
    return mod;
  });
}

module.exports = withLegacyPhotoPermission;
