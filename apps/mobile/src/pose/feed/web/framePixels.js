import { FRAME_LONG_SIDE } from '../../pipeline/modelSpec';
import { scalePixels } from './scalePixels';

const RGBA_CHANNEL_COUNT = 4;
const CAMERA_FORMATS = ['I420', 'NV12'];
const COPY_OPTIONS = { format: 'RGBX' };

const canvas = new OffscreenCanvas(FRAME_LONG_SIDE, FRAME_LONG_SIDE);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });

const scaledPixels = new Int32Array(FRAME_LONG_SIDE ** 2);
const scaledBytes = new Uint8Array(scaledPixels.buffer);
let sourcePixels = new Int32Array(0);

/** copyTo applies no rotation or flip, and a browser that ignores `format` reports the YUV size. */
function canCopyAsRgb(frame) {
  const rgbByteCount = frame.displayWidth * frame.displayHeight * RGBA_CHANNEL_COUNT;
  return (
    CAMERA_FORMATS.includes(frame.format) &&
    !frame.rotation &&
    !frame.flip &&
    frame.allocationSize(COPY_OPTIONS) === rgbByteCount
  );
}

/** Much faster than the canvas, and allocates no buffer. */
async function copyFrame(frame, size) {
  const { displayWidth: width, displayHeight: height } = frame;
  if (sourcePixels.length !== width * height) sourcePixels = new Int32Array(width * height);
  await frame.copyTo(sourcePixels, COPY_OPTIONS);
  scalePixels({ pixels: sourcePixels, width, height }, { pixels: scaledPixels, ...size });
  return scaledBytes;
}

function drawFrame(frame, { width, height }) {
  context.drawImage(frame, 0, 0, width, height);
  return context.getImageData(0, 0, width, height).data;
}

/** Returns the RGBA bytes of a VideoFrame, scaled so that its long side is FRAME_LONG_SIDE. */
export async function readFramePixels(frame) {
  const scale = FRAME_LONG_SIDE / Math.max(frame.displayWidth, frame.displayHeight);
  const size = {
    width: Math.round(frame.displayWidth * scale),
    height: Math.round(frame.displayHeight * scale),
  };
  const pixels = canCopyAsRgb(frame) ? await copyFrame(frame, size) : drawFrame(frame, size);
  return { pixels, ...size, channelCount: RGBA_CHANNEL_COUNT };
}
