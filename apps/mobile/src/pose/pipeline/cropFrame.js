import { INPUT_CHANNEL_COUNT, INPUT_HEIGHT, INPUT_LENGTH, INPUT_WIDTH } from './modelSpec';

const MAX_BYTE = 255;
const LUMINANCE_SAMPLES_PER_SIDE = 16;

/**
 * The part of a frame that the model sees. It may extend past the frame's edges.
 *
 * @typedef {object} Crop
 * @property {number} left
 * @property {number} top
 * @property {number} scale Frame pixels for each input pixel.
 */

export function createCropBuffers() {
  'worklet';
  return { input: new Float32Array(INPUT_LENGTH), columnOffsets: new Int32Array(INPUT_WIDTH) };
}

/** Returns the frame's mean brightness, from 0 to 1, over a sparse grid of pixels. */
export function measureLuminance({ pixels, width, height, channelCount }) {
  'worklet';
  let sum = 0;
  for (let row = 0; row < LUMINANCE_SAMPLES_PER_SIDE; row++) {
    const y = Math.floor(((row + 0.5) * height) / LUMINANCE_SAMPLES_PER_SIDE);
    for (let column = 0; column < LUMINANCE_SAMPLES_PER_SIDE; column++) {
      const x = Math.floor(((column + 0.5) * width) / LUMINANCE_SAMPLES_PER_SIDE);
      const offset = (y * width + x) * channelCount;
      sum += pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
    }
  }
  return sum / (LUMINANCE_SAMPLES_PER_SIDE ** 2 * INPUT_CHANNEL_COUNT * MAX_BYTE);
}

/**
 * Samples `crop` into the input buffer by nearest neighbour, as RGB from -1 to 1, and returns that
 * buffer. Pixels outside the frame are black.
 */
export function cropFrame({ input, columnOffsets }, frame, { left, top, scale }) {
  'worklet';
  const { pixels, width, height, channelCount } = frame;
  const byteScale = 2 / MAX_BYTE;

  let startColumn = INPUT_WIDTH;
  let endColumn = 0;
  for (let column = 0; column < INPUT_WIDTH; column++) {
    const x = Math.floor(left + (column + 0.5) * scale);
    if (x < 0 || x >= width) continue;
    columnOffsets[column] = x * channelCount;
    startColumn = Math.min(startColumn, column);
    endColumn = column + 1;
  }

  input.fill(-1);
  for (let row = 0; row < INPUT_HEIGHT; row++) {
    const y = Math.floor(top + (row + 0.5) * scale);
    if (y < 0 || y >= height) continue;
    const rowOffset = y * width * channelCount;
    let target = (row * INPUT_WIDTH + startColumn) * INPUT_CHANNEL_COUNT;
    // Hermes interprets this loop, so it holds no calls and no bounds checks.
    for (let column = startColumn; column < endColumn; column++) {
      const source = rowOffset + columnOffsets[column];
      input[target++] = pixels[source] * byteScale - 1;
      input[target++] = pixels[source + 1] * byteScale - 1;
      input[target++] = pixels[source + 2] * byteScale - 1;
    }
  }
  return input;
}
