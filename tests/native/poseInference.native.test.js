import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { logger } from '../../apps/mobile/src/utils/logger';
import { fakePhone } from '../../apps/mobile/tests/fakePhone';
import {
  getConnectedOutput,
  playLyingFrames,
  setCameraClock,
  setUpPhoneCamera,
} from './support/phoneCamera';
import { openPoseCamera } from './support/renderPoseCamera';

setUpPhoneCamera();
afterEach(() => jest.restoreAllMocks());

const silenceLogger = () => jest.spyOn(logger, 'error').mockImplementation();

describe.each([
  { platform: 'ios', delegate: 'core-ml' },
  { platform: 'android', delegate: 'android-gpu' },
])('on $platform', ({ platform, delegate }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test(`runs the model on ${delegate}`, async () => {
    await openPoseCamera();

    await playLyingFrames(1);

    expect(fakePhone.lastRunDelegates).toEqual([delegate]);
  });

  test('falls back to the CPU when the delegate fails on the frame thread', async () => {
    silenceLogger();
    fakePhone.delegateFailure = 'run';
    const camera = await openPoseCamera();

    await playLyingFrames(5);

    expect(fakePhone.lastRunDelegates).toEqual([]);
    expect(camera.status).toBe('running');
  });

  test('reports capture times in milliseconds', async () => {
    setCameraClock(5000);
    const camera = await openPoseCamera();

    await playLyingFrames(2);

    expect(camera.poses.map(({ timestampMs }) => Math.round(timestampMs))).toEqual([5100, 5200]);
  });
});

test('an Android phone without the resizer finds the same pose in padded RGBA frames', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const resizingCamera = await openPoseCamera();
  await playLyingFrames(1);
  await screen.unmountAsync();

  fakePhone.isResizerAvailable = false;
  const camera = await openPoseCamera();
  await playLyingFrames(1);

  expect(getConnectedOutput('frame').output.options.pixelFormat).toBe('rgb');
  expect(camera.poses[0].keypoints).toEqual(resizingCamera.poses[0].keypoints);
});

test("reports 'running' only after the first inference", async () => {
  const camera = await openPoseCamera();
  expect(camera.status).toBe('starting');

  await playLyingFrames(1);

  expect(camera.status).toBe('running');
});

test('falls back to the CPU when the delegate returns NaN', async () => {
  silenceLogger();
  fakePhone.runModel = () => [Float32Array.of(NaN)];
  await openPoseCamera();

  await playLyingFrames(5);

  expect(fakePhone.lastRunDelegates).toEqual([]);
});

test("reports 'modelFailed' when the CPU fails too", async () => {
  silenceLogger();
  fakePhone.runModel = () => {
    throw new Error('Failed to run TFLite Model!');
  };
  const camera = await openPoseCamera();

  await playLyingFrames(7);

  expect(camera.status).toBe('modelFailed');
});

test('applies a new interval without a new frame callback or session', async () => {
  const camera = await openPoseCamera({ inferenceIntervalMs: 100 });
  const { connection } = fakePhone;
  const { onFrame } = getConnectedOutput('frame').output;

  await camera.setProps({ inferenceIntervalMs: 500 });
  await playLyingFrames(10);

  expect(camera.poses).toHaveLength(2);
  expect(fakePhone.connection).toBe(connection);
  expect(getConnectedOutput('frame').output.onFrame).toBe(onFrame);
});

test('disposes of every frame: skipped, failed or processed', async () => {
  silenceLogger();
  fakePhone.delegateFailure = 'run';
  await openPoseCamera({ inferenceIntervalMs: 200 });

  const frames = await playLyingFrames(8);

  for (const frame of frames) expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('keeps timestamps rising when the other camera has an earlier clock', async () => {
  const camera = await openPoseCamera();
  await playLyingFrames(1);

  await camera.setProps({ source: 'back' });
  setCameraClock(0);
  await playLyingFrames(2);

  expect(camera.poses[1].timestampMs).toBeCloseTo(camera.poses[0].timestampMs + 100);
});
