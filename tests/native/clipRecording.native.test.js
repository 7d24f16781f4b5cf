import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { RESERVED_DISK_BYTES } from '../../apps/mobile/src/pose/feed/native/clipRecorder';
import { StorageFullError } from '../../apps/mobile/src/services/media/mediaStore';
import { logger } from '../../apps/mobile/src/utils/logger';
import { fakePhone, resetFakePhone } from '../../apps/mobile/tests/fakePhone';
import { getConnectedOutput } from './support/phoneCamera';
import { openPoseCamera } from './support/renderPoseCamera';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: {} }));

const USABLE_DISK_BYTES = 5_000_000;
const CLIP_URI = 'file:///cache/clip.mp4';

beforeEach(() => {
  resetFakePhone();
  Paths.availableDiskSpace = RESERVED_DISK_BYTES + USABLE_DISK_BYTES;
  File.mockImplementation(() => ({ size: 0 }));
});

async function startRecording() {
  const camera = await openPoseCamera({ canRecord: true });
  const clipPromise = camera.ref.current.recordClip({ maxDurationSec: 60 });
  await waitFor(() => expect(fakePhone.recorder?.finish).toBeDefined());
  return { camera, clipPromise };
}

test('records without sound', async () => {
  await openPoseCamera({ canRecord: true });

  expect(getConnectedOutput('video').output.options.enableAudio).toBe(false);
});

test('limits a clip by its duration and by the free space', async () => {
  await startRecording();

  expect(fakePhone.recorder.settings).toEqual({ maxDuration: 60, maxFileSize: USABLE_DISK_BYTES });
});

test.each([
  ['max-duration-reached', 'maxDuration'],
  ['max-file-size-reached', 'storageFull'],
])("reports '%s' as '%s'", async (nativeReason, stopReason) => {
  const { clipPromise } = await startRecording();

  fakePhone.recorder.finish(nativeReason);

  expect(await clipPromise).toMatchObject({ file: { uri: CLIP_URI }, stopReason });
});

test.each([
  ['stopClip is called', (camera) => camera.ref.current.stopClip()],
  ['the camera is deactivated', (camera) => camera.setProps({ isActive: false })],
  ['the camera is switched', (camera) => camera.setProps({ source: 'back' })],
  ['the camera unmounts', () => screen.unmountAsync()],
])('completes the clip when %s', async (_description, endRecording) => {
  const { camera, clipPromise } = await startRecording();

  await endRecording(camera);

  expect(await clipPromise).toMatchObject({ file: { uri: CLIP_URI }, stopReason: 'stopped' });
});

test('closes the camera although the recording never starts', async () => {
  fakePhone.isRecorderStalled = true;
  const { camera } = await startRecording();

  await camera.setProps({ isActive: false });

  await waitFor(() => expect(fakePhone.isSessionRunning).toBe(false), { timeout: 30_000 });
});

test('keeps the part that was written when the disk fills up', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  const { clipPromise } = await startRecording();

  Paths.availableDiskSpace = 0;
  File.mockImplementation(() => ({ size: 1000 }));
  fakePhone.recorder.fail(new Error('Disk full'));

  expect(await clipPromise).toMatchObject({ file: { uri: CLIP_URI }, stopReason: 'storageFull' });
});

test('rejects when the recorder fails with nothing written', async () => {
  const { clipPromise } = await startRecording();

  fakePhone.recorder.fail(new Error('No valid data'));

  await expect(clipPromise).rejects.toThrow('No valid data');
});

test('refuses to start on a full disk', async () => {
  Paths.availableDiskSpace = RESERVED_DISK_BYTES;
  const camera = await openPoseCamera({ canRecord: true });

  const clipPromise = camera.ref.current.recordClip({ maxDurationSec: 60 });

  await expect(clipPromise).rejects.toBeInstanceOf(StorageFullError);
});
