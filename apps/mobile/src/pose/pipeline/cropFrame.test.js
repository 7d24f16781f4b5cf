import { expect, test } from 'vitest';

import { createCropBuffers, cropFrame, measureLuminance } from './cropFrame';
import { INPUT_WIDTH } from './modelSpec';

const RED = [255, 0, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const WHITE = [255, 255, 255];

function createFrame(channelCount) {
  const bytes = [RED, GREEN, BLUE, WHITE].flatMap((color) =>
    [...color, 255].slice(0, channelCount),
  );
  return { pixels: Uint8Array.from(bytes), width: 2, height: 2, channelCount };
}

function readPixel(input, column, row) {
  const offset = (row * INPUT_WIDTH + column) * 3;
  return [...input.subarray(offset, offset + 3)];
}

test.each([3, 4])('samples a frame of %i channels as RGB from -1 to 1', (channelCount) => {
  const input = cropFrame(createCropBuffers(), createFrame(channelCount), {
    left: 0,
    top: 0,
    scale: 0.1,
  });
  expect([readPixel(input, 10, 9), readPixel(input, 9, 10)]).toEqual([
    [-1, 1, -1],
    [-1, -1, 1],
  ]);
});

test('pads with black, and not with the previous frame', () => {
  const buffers = createCropBuffers();
  cropFrame(buffers, createFrame(3), { left: 0, top: 0, scale: 1 });
  const input = cropFrame(buffers, createFrame(3), { left: -1, top: 0, scale: 1 });
  expect(readPixel(input, 0, 0)).toEqual([-1, -1, -1]);
});

test('reuses its input buffer', () => {
  const buffers = createCropBuffers();
  expect(cropFrame(buffers, createFrame(3), { left: 0, top: 0, scale: 1 })).toBe(buffers.input);
});

test('luminance is the mean of the colour channels, without alpha', () => {
  expect(measureLuminance(createFrame(4))).toBe(0.5);
});
