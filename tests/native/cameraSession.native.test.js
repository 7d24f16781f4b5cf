import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { logger } from '../../apps/mobile/src/utils/logger';
import { fakePhone } from '../../apps/mobile/tests/fakePhone';
import {
  getConnectedOutput,
  playLyingFrames,
  setUpPhoneCamera,
  waitForCamera,
} from './support/phoneCamera';
import { openPoseCamera, renderPoseCamera } from './support/renderPoseCamera';

setUpPhoneCamera();

const emitNativeEvent = (...args) => act(async () => fakePhone.events.emit(...args));
const ignoreNextLog = () => jest.spyOn(logger, 'error').mockImplementationOnce(() => {});

test('prompts for the permission, then opens the camera', async () => {
  fakePhone.permissionStatus = 'not-determined';

  await openPoseCamera();

  expect(fakePhone.connection.input.position).toBe('front');
});

test("reports 'denied' after a refusal that Android would let the app prompt for again", async () => {
  fakePhone.permissionStatus = 'not-determined';
  fakePhone.statusAfterPrompt = 'not-determined';

  const camera = await renderPoseCamera();

  expect(camera.status).toBe('denied');
});

test('recovers when the user returns from Settings with the permission', async () => {
  fakePhone.permissionStatus = 'denied';
  const camera = await renderPoseCamera();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  fakePhone.permissionStatus = 'authorized';
  await act(async () => handleAppStateChange('active'));
  await playLyingFrames(1);

  expect(camera.status).toBe('running');
});

test("reports 'missing' when the phone lacks the camera", async () => {
  fakePhone.cameraPositions = ['back'];

  const camera = await renderPoseCamera({ source: 'front' });

  expect(camera.status).toBe('missing');
});

test("reports 'busy' for as long as another app has the camera", async () => {
  const camera = await openPoseCamera();

  await emitNativeEvent('interruptionStarted', 'video-device-in-use-by-another-client');
  expect(camera.status).toBe('busy');

  await emitNativeEvent('interruptionEnded');
  await playLyingFrames(1);
  expect(camera.status).toBe('running');
});

test('restarts by itself after a session error', async () => {
  ignoreNextLog();
  const camera = await openPoseCamera();

  fakePhone.isSessionRunning = false;
  await emitNativeEvent('sessionError', new Error('Media services were reset'));
  expect(camera.status).toBe('busy');

  await waitForCamera();
  await playLyingFrames(1);
  expect(camera.status).toBe('running');
});

test('counts on a phone that cannot record at the same time', async () => {
  ignoreNextLog();
  fakePhone.maxOutputCount = 2;
  const camera = await openPoseCamera({ canRecord: true });

  await playLyingFrames(1);

  expect(camera.status).toBe('running');
});

test('turns the frames with the phone under the rotation lock', async () => {
  await openPoseCamera();

  fakePhone.orientations.device = 'left';
  await emitNativeEvent('deviceOrientation', 'left');

  expect(getConnectedOutput('frame').output.outputOrientation).toBe('left');
});

test('releases the camera on unmount', async () => {
  await openPoseCamera();

  await screen.unmountAsync();

  expect(fakePhone).toMatchObject({ isSessionRunning: false, connection: null });
});
