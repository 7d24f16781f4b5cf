import { act, waitFor } from '@testing-library/react-native';
import memoize from 'lodash/memoize';
import { Platform } from 'react-native';
import sharp from 'sharp';

import { FRAME_LONG_SIDE } from '../../../apps/mobile/src/pose/pipeline/modelSpec';
import { fakePhone, resetFakePhone } from '../../../apps/mobile/tests/fakePhone';
import { createHold, getRoutineDurationMs } from '../../../dev/athlete/motion';
import { drawAthleteFrame } from '../../../dev/athlete/scene';
import { startSynchronousModel } from './synchronousModel';

const WIDTH = FRAME_LONG_SIDE;
const HEIGHT = (FRAME_LONG_SIDE * 3) / 4;
const ROW_PADDING_PIXELS = 32;
const RGBA_CHANNEL_COUNT = 4;
const FRAME_INTERVAL_MS = 100;

let cameraClockMs = 0;

/** Gives each test of the file a fresh fake phone that runs the real model. */
export function setUpPhoneCamera() {
  let model;
  beforeAll(async () => {
    model = await startSynchronousModel();
  });
  beforeEach(() => {
    resetFakePhone();
    fakePhone.runModel = model.runModel;
    setCameraClock(1_000_000);
  });
  afterAll(() => model.stop());
}

export function setCameraClock(timeMs) {
  cameraClockMs = timeMs;
}

/** Returns `{ output, mirrorMode }` for the session's 'preview', 'frame' or 'video' output. */
export const getConnectedOutput = (kind) =>
  fakePhone.connection?.outputs.find(({ output }) => output.kind === kind);

export function waitForCamera() {
  return waitFor(
    () => {
      expect(fakePhone.isSessionRunning).toBe(true);
      expect(getConnectedOutput('frame').output.onFrame).toBeDefined();
    },
    { timeout: 30_000 },
  );
}

const renderPixels = memoize(async (svg) => {
  const image = sharp(Buffer.from(svg)).resize(WIDTH, HEIGHT, { fit: 'contain' }).raw();
  const paddedImage = image.clone().extend({ right: ROW_PADDING_PIXELS });
  return {
    rgbPixels: new Uint8Array(await image.removeAlpha().toBuffer()),
    paddedRgbaPixels: new Uint8Array(await paddedImage.toBuffer()),
  };
});

async function createFrame(svg) {
  const { rgbPixels, paddedRgbaPixels } = await renderPixels(svg);
  return {
    width: WIDTH,
    height: HEIGHT,
    timestamp: Platform.OS === 'ios' ? cameraClockMs / 1e3 : cameraClockMs * 1e6,
    bytesPerRow: (WIDTH + ROW_PADDING_PIXELS) * RGBA_CHANNEL_COUNT,
    getPlanes: () => [{ getPixelBuffer: () => paddedRgbaPixels.buffer }],
    rgbPixels,
    dispose: jest.fn(),
  };
}

/** Films a routine of the drawn athlete at 10 frames a second. Returns the delivered frames. */
export async function playRoutine(routine) {
  const frames = [];
  for (let timeMs = 0; timeMs < getRoutineDurationMs(routine); timeMs += FRAME_INTERVAL_MS) {
    cameraClockMs += FRAME_INTERVAL_MS;
    await act(async () => {
      const frame = await createFrame(drawAthleteFrame(routine, timeMs));
      frames.push(frame);
      getConnectedOutput('frame').output.onFrame?.(frame);
    });
  }
  return frames;
}

export const playLyingFrames = (frameCount) =>
  playRoutine([createHold(frameCount * FRAME_INTERVAL_MS)]);
