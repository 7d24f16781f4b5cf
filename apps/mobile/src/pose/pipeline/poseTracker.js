import { getKeypoint, KEYPOINT, KEYPOINT_COUNT } from '../../domain/counting/keypoints';
import { GRID_HEIGHT, GRID_WIDTH, INPUT_HEIGHT, INPUT_LENGTH, INPUT_WIDTH } from './modelSpec';

const MODEL_KEYPOINT_COUNT = 17;
const SKIPPED_FACE_KEYPOINT_COUNT = 4;
const DISTANCE_BIAS_CELLS = 1.8;
const MIN_TRACKING_SCORE = 0.2;

function findPeakCell(heatmaps, channelCount, channel, nearX, nearY) {
  'worklet';
  let bestCell = 0;
  let bestValue = 0;
  for (let cell = 0; cell < GRID_WIDTH * GRID_HEIGHT; cell++) {
    const score = heatmaps[cell * channelCount + channel];
    if (score <= bestValue * DISTANCE_BIAS_CELLS) continue;
    const distance = Math.hypot((cell % GRID_WIDTH) - nearX, Math.floor(cell / GRID_WIDTH) - nearY);
    const value = score / (distance + DISTANCE_BIAS_CELLS);
    if (value > bestValue) {
      bestValue = value;
      bestCell = cell;
    }
  }
  return bestCell;
}

function getTrackedCrop(keypoints) {
  'worklet';
  const hip = getKeypoint(keypoints, KEYPOINT.leftHip);
  const shoulder = getKeypoint(keypoints, KEYPOINT.leftShoulder);
  if (Math.min(hip.score, shoulder.score) < MIN_TRACKING_SCORE) return null;
  const radius = 1.9 * Math.hypot(shoulder.x - hip.x, shoulder.y - hip.y);
  return { left: hip.x - radius, top: hip.y - radius, size: 2 * radius };
}

export function createPoseTracker() {
  'worklet';
  return { input: new Float32Array(INPUT_LENGTH), crop: null, frameInfo: null };
}

/**
 * Crops a frame of interleaved RGB or RGBA bytes around the tracked person.
 *
 * @returns {Float32Array} The model's input. The next call overwrites it.
 */
export function prepareModelInput(tracker, { pixels, width, height, channelCount, timestampMs }) {
  'worklet';
  const longSide = Math.max(width, height);
  if (!tracker.crop || tracker.crop.size > longSide) {
    tracker.crop = { left: (width - longSide) / 2, top: (height - longSide) / 2, size: longSide };
  }
  const { input, crop } = tracker;
  let sum = 0;
  let sampleCount = 0;
  input.fill(0);
  for (let row = 0; row < INPUT_HEIGHT; row++) {
    const y = Math.floor(crop.top + ((row + 0.5) * crop.size) / INPUT_HEIGHT);
    for (let column = 0; column < INPUT_WIDTH; column++) {
      const x = Math.floor(crop.left + ((column + 0.5) * crop.size) / INPUT_WIDTH);
      if (x < 0 || x >= width || y < 0 || y >= height) continue;
      for (let channel = 0; channel < 3; channel++) {
        const value = pixels[(y * width + x) * channelCount + channel] / 255;
        input[(row * INPUT_WIDTH + column) * 3 + channel] = value;
        sum += value;
        sampleCount++;
      }
    }
  }
  const luminance = sum / Math.max(sampleCount, 1);
  tracker.frameInfo = { timestampMs, frameWidth: width, frameHeight: height, luminance };
  return input;
}

/**
 * @param {Float32Array[]} outputs The model's outputs for the last prepared input, in model order.
 * @returns {import('../../domain/counting/keypoints').Pose}
 */
export function decodePose(tracker, outputs) {
  'worklet';
  const [heatmaps, centers, regressions, offsets] = outputs;
  const { crop } = tracker;
  const centerCell = findPeakCell(centers, 1, 0, GRID_WIDTH / 2, GRID_HEIGHT / 2);
  const keypoints = [];
  for (let index = 0; index < KEYPOINT_COUNT; index++) {
    const channel = index === 0 ? 0 : index + SKIPPED_FACE_KEYPOINT_COUNT;
    const regressionIndex = 2 * (centerCell * MODEL_KEYPOINT_COUNT + channel);
    const nearY = Math.floor(centerCell / GRID_WIDTH) + regressions[regressionIndex];
    const nearX = (centerCell % GRID_WIDTH) + regressions[regressionIndex + 1];
    const cell = findPeakCell(heatmaps, MODEL_KEYPOINT_COUNT, channel, nearX, nearY);
    const peakIndex = cell * MODEL_KEYPOINT_COUNT + channel;
    const y = Math.floor(cell / GRID_WIDTH) + offsets[2 * peakIndex];
    const x = (cell % GRID_WIDTH) + offsets[2 * peakIndex + 1];
    keypoints.push(
      crop.left + (x * crop.size) / GRID_WIDTH,
      crop.top + (y * crop.size) / GRID_HEIGHT,
      heatmaps[peakIndex],
    );
  }
  tracker.crop = getTrackedCrop(keypoints);
  return { ...tracker.frameInfo, keypoints };
}
