import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { idSchema } from '../../domain/workouts/workout';
import { logger } from '../../utils/logger';
import { recordStore } from '../storage/recordStore';

const PHOTO_SESSION_KEY = 'photoSessionId';
const CAMERA_OPTIONS = { mediaTypes: ['images'], cameraType: CameraType.front, quality: 0.8 };

export class CameraDeniedError extends Error {
  name = 'CameraDeniedError';
}

export class UnreadablePhotoError extends Error {
  name = 'UnreadablePhotoError';
}

function toMediaFile({ uri, type, width, mimeType }) {
  // A desktop browser opens a file dialog, where the user can choose a file that it cannot decode.
  if (type !== 'image' || width === 0) {
    throw new UnreadablePhotoError(`Cannot decode a file of type ${mimeType} as an image`);
  }
  return { uri, mimeType: mimeType ?? 'image/jpeg' };
}

/** Opens the system camera. Resolves with a MediaFile, or with null when the user cancels. */
export async function takePhoto(sessionId) {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError('Camera permission is not granted');

  await recordStore
    .write(PHOTO_SESSION_KEY, idSchema, sessionId)
    .catch((error) => logger.error(`Cannot write ${PHOTO_SESSION_KEY}`, error));
  const { canceled, assets } = await launchCameraAsync(CAMERA_OPTIONS);
  return canceled ? null : toMediaFile(assets[0]);
}

/**
 * Android may destroy the app while the system camera is open. Returns the photo taken then as
 * `{ sessionId, file }`, once, or null.
 */
export async function claimInterruptedPhoto() {
  const result = await getPendingResultAsync();
  if (!result?.assets) return null;
  const sessionId = await recordStore.read(PHOTO_SESSION_KEY, idSchema);
  return sessionId && { sessionId, file: toMediaFile(result.assets[0]) };
}
