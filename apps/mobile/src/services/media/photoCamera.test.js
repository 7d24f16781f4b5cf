import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { beforeEach, expect, test, vi } from 'vitest';

import {
  CameraDeniedError,
  claimInterruptedPhoto,
  takePhoto,
  UnreadablePhotoError,
} from './photoCamera';

vi.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  getPendingResultAsync: vi.fn(),
  launchCameraAsync: vi.fn(),
  requestCameraPermissionsAsync: vi.fn(),
}));
vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../../tests/support/fakeAsyncStorage'),
);

const PHOTO_FILE = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' };

const buildResult = (asset) => ({
  canceled: false,
  assets: [{ ...PHOTO_FILE, type: 'image', width: 3024, ...asset }],
});

beforeEach(() => {
  vi.resetAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a denied permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(takePhoto('session')).rejects.toThrow(CameraDeniedError);
});

test('cancelling the camera gives no file', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await takePhoto('session')).toBeNull();
});

test.each([{ width: 0 }, { type: 'video' }])('an asset with %j is refused', async (asset) => {
  launchCameraAsync.mockResolvedValue(buildResult(asset));
  await expect(takePhoto('session')).rejects.toThrow(UnreadablePhotoError);
});

test('a photo taken after the app was destroyed belongs to the session that asked for it', async () => {
  launchCameraAsync.mockReturnValue(new Promise(() => {}));
  takePhoto('interrupted');
  await vi.waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  getPendingResultAsync.mockResolvedValue(buildResult());

  expect(await claimInterruptedPhoto()).toEqual({ sessionId: 'interrupted', file: PHOTO_FILE });
});
