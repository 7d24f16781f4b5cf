import { expect, test } from 'vitest';

import { getInferenceIntervalMs } from './inferenceRate';

const CAMERA_FRAME_RATE = 30;

test.each([
  ['work', null, 15],
  ['work', 800, 15],
  ['work', 2000, 10],
  ['setup', null, 5],
  ['countdown', null, 5],
  ['rest', 800, 2],
  ['paused', 800, 2],
])('%s after a rep of %s ms infers %i times a second', (phase, lastRepDurationMs, expectedRate) => {
  const intervalMs = getInferenceIntervalMs({ phase, lastRepDurationMs });
  const framesPerInference = Math.ceil((intervalMs * CAMERA_FRAME_RATE) / 1000);
  expect(CAMERA_FRAME_RATE / framesPerInference).toBe(expectedRate);
});
