import { KEYPOINT, KEYPOINT_COUNT } from '../../domain/counting/keypoints';
import { getPosture } from '../../domain/counting/posture';
import { CENTER_STRIDE, HEATMAP_STRIDE, INPUT_HEIGHT, INPUT_WIDTH } from './modelSpec';

// Positions in this module are in heatmap cells unless they are named otherwise.
const HEATMAP_WIDTH = INPUT_WIDTH / HEATMAP_STRIDE;
const HEATMAP_HEIGHT = INPUT_HEIGHT / HEATMAP_STRIDE;
const HEATMAP_ROW_LENGTH = HEATMAP_WIDTH * KEYPOINT_COUNT;
const CENTER_GRID_WIDTH = INPUT_WIDTH / CENTER_STRIDE;
const CELLS_PER_CENTER = CENTER_STRIDE / HEATMAP_STRIDE;

// MoveNet's own decoder divides each heatmap score by the cell's distance plus this bias.
const KEYPOINT_DISTANCE_BIAS = 1.8;
const KEYPOINT_SEARCH_RADIUS = 8;
const HIP_DISTANCE_BIAS = 4;

// MoveNet was trained at 192x192 and scores the same joints lower on a smaller input. This ratio
// restores the stock model's scale around a score of 0.5.
const SCORE_ODDS_RATIO = 1.5;

// Someone on their feet is never the athlete, and a search prefers a person who is lying down.
const TRACKING_POSTURE_WEIGHTS = { lying: 1, sitting: 1, standing: 0.1 };
const SEARCH_POSTURE_WEIGHTS = { lying: 1, sitting: 0.3, standing: 0.1 };

/** Returns where the person centred on `centerIndex` is predicted to have a keypoint. */
function getRegressedPoint(regressions, centerIndex, keypointIndex) {
  'worklet';
  const offset = 2 * (centerIndex * KEYPOINT_COUNT + keypointIndex);
  // With SAME padding, a stride of 2 samples the odd heatmap cells.
  return {
    x: (centerIndex % CENTER_GRID_WIDTH) * CELLS_PER_CENTER + 1 + regressions[offset],
    y: Math.floor(centerIndex / CENTER_GRID_WIDTH) * CELLS_PER_CENTER + 1 + regressions[offset + 1],
  };
}

function selectPerson(centers, regressions, trackedHip) {
  'worklet';
  let bestIndex = 0;
  let bestWeight = 0;
  for (let index = 0; index < centers.length; index++) {
    if (centers[index] <= bestWeight) continue;
    const shoulder = getRegressedPoint(regressions, index, KEYPOINT.leftShoulder);
    const hip = getRegressedPoint(regressions, index, KEYPOINT.leftHip);
    const knee = getRegressedPoint(regressions, index, KEYPOINT.leftKnee);
    const posture = getPosture(shoulder, hip, knee);
    const prior = trackedHip
      ? TRACKING_POSTURE_WEIGHTS[posture] /
        (1 + Math.hypot(hip.x - trackedHip.x, hip.y - trackedHip.y) / HIP_DISTANCE_BIAS)
      : SEARCH_POSTURE_WEIGHTS[posture];
    if (centers[index] * prior > bestWeight) {
      bestWeight = centers[index] * prior;
      bestIndex = index;
    }
  }
  return bestIndex;
}

function findPeak(heatmaps, keypointIndex, predicted) {
  'worklet';
  const nearestColumn = Math.min(HEATMAP_WIDTH - 1, Math.max(0, Math.round(predicted.x)));
  const nearestRow = Math.min(HEATMAP_HEIGHT - 1, Math.max(0, Math.round(predicted.y)));
  const firstColumn = Math.max(0, nearestColumn - KEYPOINT_SEARCH_RADIUS);
  const lastColumn = Math.min(HEATMAP_WIDTH - 1, nearestColumn + KEYPOINT_SEARCH_RADIUS);
  const firstRow = Math.max(0, nearestRow - KEYPOINT_SEARCH_RADIUS);
  const lastRow = Math.min(HEATMAP_HEIGHT - 1, nearestRow + KEYPOINT_SEARCH_RADIUS);

  const peak = { column: nearestColumn, row: nearestRow };
  let bestWeight = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const score = heatmaps[row * HEATMAP_ROW_LENGTH + column * KEYPOINT_COUNT + keypointIndex];
      if (score <= bestWeight) continue;
      const distance = Math.hypot(column - predicted.x, row - predicted.y);
      const weight = score / (1 + distance / KEYPOINT_DISTANCE_BIAS);
      if (weight > bestWeight) {
        bestWeight = weight;
        peak.column = column;
        peak.row = row;
      }
    }
  }
  return peak;
}

/** Fits a Gaussian to a peak and its neighbours `step` apart, and returns its offset in cells. */
function getSubcellOffset(heatmaps, peakIndex, step) {
  'worklet';
  const before = Math.log(heatmaps[peakIndex - step]);
  const after = Math.log(heatmaps[peakIndex + step]);
  const curvature = 2 * Math.log(heatmaps[peakIndex]) - before - after;
  if (!Number.isFinite(curvature) || curvature <= 0) return 0;
  return Math.min(1, Math.max(-1, (after - before) / (2 * curvature)));
}

function calibrateScore(score) {
  'worklet';
  return (SCORE_ODDS_RATIO * score) / (SCORE_ODDS_RATIO * score + 1 - score);
}

/**
 * Picks one person from the model's outputs and returns their keypoints in frame pixels.
 *
 * @param {Float32Array[]} outputs Heatmaps, centres and regressions.
 * @param {import('./cropFrame').Crop} crop
 * @param {{ x: number, y: number } | null} trackedHip In frame pixels; null during a search.
 */
export function decodeKeypoints(outputs, crop, trackedHip) {
  'worklet';
  const [heatmaps, centers, regressions] = outputs;
  const cellSize = crop.scale * HEATMAP_STRIDE;
  const trackedHipCell = trackedHip && {
    x: (trackedHip.x - crop.left) / cellSize,
    y: (trackedHip.y - crop.top) / cellSize,
  };
  const centerIndex = selectPerson(centers, regressions, trackedHipCell);

  const keypoints = [];
  for (let keypointIndex = 0; keypointIndex < KEYPOINT_COUNT; keypointIndex++) {
    const predicted = getRegressedPoint(regressions, centerIndex, keypointIndex);
    const { column, row } = findPeak(heatmaps, keypointIndex, predicted);
    const peakIndex = row * HEATMAP_ROW_LENGTH + column * KEYPOINT_COUNT + keypointIndex;
    const isInnerColumn = column > 0 && column < HEATMAP_WIDTH - 1;
    const isInnerRow = row > 0 && row < HEATMAP_HEIGHT - 1;
    const offsetX = isInnerColumn ? getSubcellOffset(heatmaps, peakIndex, KEYPOINT_COUNT) : 0;
    const offsetY = isInnerRow ? getSubcellOffset(heatmaps, peakIndex, HEATMAP_ROW_LENGTH) : 0;
    keypoints.push(
      crop.left + (column + 0.5 + offsetX) * cellSize,
      crop.top + (row + 0.5 + offsetY) * cellSize,
      calibrateScore(heatmaps[peakIndex]),
    );
  }
  return keypoints;
}
