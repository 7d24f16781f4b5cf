import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const CAMERA_OPTIONS = { mediaTypes: ['images'], cameraType: CameraType.front, quality: 0.8 };

export class CameraDeniedError extends Error {
  name = 'CameraDeniedError';
}

export class UnreadablePhotoError extends Error {
  name = 'UnreadablePhotoError';
}

/** Opens the system camera. Resolves with a MediaFile, or with null when the user cancels. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError('Camera permission is not granted');

  const { canceled, assets } = await launchCameraAsync(CAMERA_OPTIONS);
  if (canceled) return null;

  const [{ uri, type, width, mimeType }] = assets;
  // A desktop browser opens a file dialog, where the user can choose a file that it cannot decode.
  if (type !== 'image' || width === 0) {
    throw new UnreadablePhotoError(`Cannot decode a file of type ${mimeType} as an image`);
  }
  return { uri, mimeType: mimeType ?? 'image/jpeg' };
}
