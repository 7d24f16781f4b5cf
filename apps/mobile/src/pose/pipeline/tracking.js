import { getDistance } from '../../domain/counting/geometry';
import { getJoint } from '../../domain/counting/keypoints';
import { getPosture } from '../../domain/counting/posture';
import { INPUT_HEIGHT, INPUT_WIDTH } from './modelSpec';

const MIN_TRACKING_SCORE = 0.3;
const CROP_WIDTH_IN_TORSOS = 3.1;
const HIP_ROW = INPUT_HEIGHT * 0.6;

const TORSO_TO_THIGH_RATIO = 1.2;
const TORSO_TO_SHOULDER_WIDTH_RATIO = 1.4;
// Straight legs put the knee further out, and need a wider crop to keep the feet in it.
const TORSO_TO_KNEE_REACH_RATIO = 1.6;

const SMOOTHING_TIME_MS = 250;
const LOST_TIMEOUT_MS = 600;
// Longer than any valid rep. A person who sits for longer may be a bystander.
const SITTING_TIMEOUT_MS = 10_000;
const SEARCH_DWELL_MS = 1000;

// A person who is small in the crop is measured poorly, so the crop closes in over several frames.
const MAX_ZOOM_STEP = 2.2;

// `zoom` is relative to the whole frame. `position` runs from 0 to 1 along the frame's long side;
// without it, the window is centred on the previous window's best guess at a hip.
const SEARCH_WINDOWS = [
  { zoom: 1, position: 0.5 },
  { zoom: MAX_ZOOM_STEP },
  { zoom: 1.8, position: 0.5 },
  { zoom: 1.8, position: 0.72 },
  { zoom: 1.8, position: 0.28 },
];

export function createTrackingState() {
  'worklet';
  return { target: null, searchWindowIndex: 0, searchWindowStartMs: null, guessedHip: null };
}

/** @returns {import('./cropFrame').Crop} The tracked person's crop, or the next search window. */
export function selectCrop({ target, searchWindowIndex, guessedHip }, frameWidth, frameHeight) {
  'worklet';
  if (target) {
    const scale = (target.torsoLength * CROP_WIDTH_IN_TORSOS) / INPUT_WIDTH;
    return { left: target.x - (scale * INPUT_WIDTH) / 2, top: target.y - scale * HIP_ROW, scale };
  }
  const { zoom, position } = SEARCH_WINDOWS[searchWindowIndex];
  const scale = Math.max(frameWidth / INPUT_WIDTH, frameHeight / INPUT_HEIGHT) / zoom;
  const isLandscape = frameWidth > frameHeight;
  const { x, y } = position
    ? {
        x: frameWidth * (isLandscape ? position : 0.5),
        y: frameHeight * (isLandscape ? 0.5 : position),
      }
    : guessedHip;
  return { left: x - (scale * INPUT_WIDTH) / 2, top: y - (scale * INPUT_HEIGHT) / 2, scale };
}

function detectPerson(keypoints, crop) {
  'worklet';
  const shoulder = getJoint(keypoints, 'Shoulder');
  const hip = getJoint(keypoints, 'Hip');
  const knee = getJoint(keypoints, 'Knee');
  const minTorsoLength = (crop.scale * INPUT_WIDTH) / CROP_WIDTH_IN_TORSOS / MAX_ZOOM_STEP;
  // The longest estimate is the least foreshortened one.
  const torsoLength = Math.max(
    minTorsoLength,
    getDistance(hip, shoulder),
    getDistance(hip, knee) * TORSO_TO_THIGH_RATIO,
    Math.abs(knee.x - hip.x) * TORSO_TO_KNEE_REACH_RATIO,
    shoulder.width * TORSO_TO_SHOULDER_WIDTH_RATIO,
  );
  const isDetected = Math.min(shoulder.score, hip.score) >= MIN_TRACKING_SCORE;
  return isDetected ? { hip, torsoLength, posture: getPosture(shoulder, hip, knee) } : null;
}

// The hips stay in place during a sit-up, so a smoothed crop around them is steady.
function followPerson(target, { hip, torsoLength, posture }, timestampMs) {
  'worklet';
  if (!target) {
    return { x: hip.x, y: hip.y, torsoLength, seenAtMs: timestampMs, lyingAtMs: timestampMs };
  }
  const weight = 1 - Math.exp((target.seenAtMs - timestampMs) / SMOOTHING_TIME_MS);
  return {
    x: target.x + (hip.x - target.x) * weight,
    y: target.y + (hip.y - target.y) * weight,
    torsoLength: target.torsoLength + (torsoLength - target.torsoLength) * weight,
    seenAtMs: timestampMs,
    lyingAtMs: posture === 'lying' ? timestampMs : target.lyingAtMs,
  };
}

function advanceSearch(state, guessedHip, isPersonInWindow, timestampMs) {
  'worklet';
  const searchWindowStartMs = state.searchWindowStartMs ?? timestampMs;
  if (isPersonInWindow && timestampMs - searchWindowStartMs < SEARCH_DWELL_MS) {
    return { ...state, searchWindowStartMs };
  }
  const searchWindowIndex = (state.searchWindowIndex + 1) % SEARCH_WINDOWS.length;
  return { ...createTrackingState(), searchWindowIndex, guessedHip };
}

/** Returns the state after one inference. Only a person on the floor is tracked. */
export function updateTracking(state, keypoints, crop, timestampMs) {
  'worklet';
  const person = detectPerson(keypoints, crop);
  const isOnFloor = person !== null && person.posture !== 'standing';
  const target = isOnFloor ? followPerson(state.target, person, timestampMs) : state.target;
  if (!target) {
    return advanceSearch(state, getJoint(keypoints, 'Hip'), person !== null, timestampMs);
  }

  const hasExpired =
    timestampMs - target.seenAtMs > LOST_TIMEOUT_MS ||
    timestampMs - target.lyingAtMs > SITTING_TIMEOUT_MS;
  return hasExpired ? createTrackingState() : { ...state, target };
}
