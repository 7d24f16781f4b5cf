import { decodePose, prepareModelInput } from '../../pipeline/poseTracker';

const RGB_CHANNEL_COUNT = 3;
const RGBA_CHANNEL_COUNT = 4;

function prepareResizedFrame(state, resizers, frame, timestampMs) {
  'worklet';
  const resizer = frame.width > frame.height ? resizers.landscape : resizers.portrait;
  const resizedFrame = resizer.resize(frame);
  try {
    return prepareModelInput(state.tracker, {
      pixels: new Uint8Array(resizedFrame.getPixelBuffer()),
      width: resizedFrame.width,
      height: resizedFrame.height,
      channelCount: RGB_CHANNEL_COUNT,
      timestampMs,
    });
  } finally {
    // A resizer has one output buffer, and throws while that is in use.
    resizedFrame.dispose();
  }
}

/** Android's RGBA rows may be padded, and the pipeline takes packed rows. */
function prepareRgbaFrame(state, frame, timestampMs) {
  'worklet';
  const { width, height, bytesPerRow } = frame;
  const rowLength = width * RGBA_CHANNEL_COUNT;
  if (state.packedPixels.length !== rowLength * height) {
    state.packedPixels = new Uint8Array(rowLength * height);
  }
  const paddedPixels = new Uint8Array(frame.getPlanes()[0].getPixelBuffer());
  for (let row = 0; row < height; row++) {
    const rowStart = row * bytesPerRow;
    state.packedPixels.set(paddedPixels.subarray(rowStart, rowStart + rowLength), row * rowLength);
  }
  return prepareModelInput(state.tracker, {
    pixels: state.packedPixels,
    width,
    height,
    channelCount: RGBA_CHANNEL_COUNT,
    timestampMs,
  });
}

/** Runs the pipeline on an upright, unmirrored camera frame. */
export function estimatePose(state, engine, frame, timestampMs) {
  'worklet';
  const input = engine.resizers
    ? prepareResizedFrame(state, engine.resizers, frame, timestampMs)
    : prepareRgbaFrame(state, frame, timestampMs);
  // The model reuses its output buffers, so they are decoded before the next run.
  const outputs = engine.model.runSync([input.buffer]).map((buffer) => new Float32Array(buffer));
  // A faulty GPU driver returns NaN without an error.
  if (outputs.some((output) => Number.isNaN(output[0]))) throw new Error('The model returned NaN');
  return decodePose(state.tracker, outputs);
}
