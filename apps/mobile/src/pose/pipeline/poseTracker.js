import { createCropBuffers, cropFrame, measureLuminance } from './cropFrame';
import { decodeKeypoints } from './decodeKeypoints';
import { createTrackingState, selectCrop, updateTracking } from './tracking';

/**
 * An upright, unmirrored image.
 *
 * @typedef {object} Frame
 * @property {Uint8Array | Uint8ClampedArray} pixels Interleaved RGB or RGBA, with no row padding.
 * @property {number} width
 * @property {number} height
 * @property {3 | 4} channelCount
 * @property {number} timestampMs
 */

/** Creates the state that prepareModelInput and decodePose share between frames. */
export function createPoseTracker() {
  'worklet';
  return {
    buffers: createCropBuffers(),
    tracking: createTrackingState(),
    crop: null,
    frameInfo: null,
  };
}

/**
 * @param {Frame} frame
 * @returns {Float32Array} The model's input. The next call overwrites it.
 */
export function prepareModelInput(tracker, frame) {
  'worklet';
  const { width, height, timestampMs } = frame;
  // Turning the phone changes the frame's size, and the tracked position no longer applies.
  if (tracker.frameInfo?.frameWidth !== width || tracker.frameInfo.frameHeight !== height) {
    tracker.tracking = createTrackingState();
  }
  const luminance = measureLuminance(frame);
  tracker.frameInfo = { timestampMs, frameWidth: width, frameHeight: height, luminance };
  tracker.crop = selectCrop(tracker.tracking, width, height);
  return cropFrame(tracker.buffers, frame, tracker.crop, luminance);
}

/**
 * @param {Float32Array[]} outputs The model's outputs for the last prepared input, in model order.
 * @returns {import('../../domain/counting/keypoints').Pose}
 */
export function decodePose(tracker, outputs) {
  'worklet';
  const { crop, frameInfo, tracking } = tracker;
  const keypoints = decodeKeypoints(outputs, crop, tracking.target);
  tracker.tracking = updateTracking(tracking, keypoints, crop, frameInfo.timestampMs);
  return { ...frameInfo, keypoints };
}
