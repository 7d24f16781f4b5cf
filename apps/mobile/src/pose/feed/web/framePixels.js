import { FRAME_LONG_SIDE } from '../../pipeline/modelSpec';

const RGBA_CHANNEL_COUNT = 4;

const canvas = new OffscreenCanvas(FRAME_LONG_SIDE, FRAME_LONG_SIDE);
const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });

/** Returns the RGBA bytes of a VideoFrame, scaled so that its long side is FRAME_LONG_SIDE. */
export function readFramePixels(frame) {
  const scale = FRAME_LONG_SIDE / Math.max(frame.displayWidth, frame.displayHeight);
  const width = Math.round(frame.displayWidth * scale);
  const height = Math.round(frame.displayHeight * scale);
  context.drawImage(frame, 0, 0, width, height);
  const { data: pixels } = context.getImageData(0, 0, width, height);
  return { pixels, width, height, channelCount: RGBA_CHANNEL_COUNT };
}
