import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import { MIN_REP_CONFIDENCE } from './bodyMeasurement';

const DARK_LUMINANCE = 0.1;
const STRAIGHT_LEGS_HIP_ANGLE_DEG = 165;
const CONFIDENCE_TIMEOUT_MS = 1000;

const ISSUE_WINDOW_MS = 2000;
const RECOVERY_WINDOW_MS = 1000;
const READY_WINDOW_MS = 1000;
// The share of a window that must agree before a state changes.
const MAJORITY = 0.7;

/** @typedef {'noPerson' | 'tooDark' | 'tooClose' | 'notSideOn' | 'notLying' | 'kneesNotBent'} FramingIssue */

const hasIssue = ({ issue }) => issue !== null;

function getViewIssue(pose, body) {
  if (pose.luminance < DARK_LUMINANCE) return 'tooDark';
  return body.viewIssue ?? 'noPerson';
}

function getPositionIssue(body, { isLying, isRepUnderWay }) {
  if (isLying) return body.hipAngleDeg >= STRAIGHT_LEGS_HIP_ANGLE_DEG ? 'kneesNotBent' : null;
  return isRepUnderWay ? null : 'notLying';
}

/** Turns the diagnosis of each frame into a steady `framingIssue` and `isLyingReady`. */
export function createFramingMonitor() {
  let frames = [];
  let firstFrameMs = null;
  let confidentAtMs = -Infinity;
  let framingIssue = null;
  let isLyingReady = false;

  function holdsForMajority(windowMs, predicate) {
    const windowStartMs = frames.at(-1).timestampMs - windowMs;
    if (firstFrameMs > windowStartMs) return false;
    const recentFrames = frames.filter(({ timestampMs }) => timestampMs >= windowStartMs);
    return recentFrames.filter(predicate).length >= MAJORITY * recentFrames.length;
  }

  function selectIssue() {
    if (holdsForMajority(RECOVERY_WINDOW_MS, ({ issue }) => issue === null)) return null;
    const frameCounts = countBy(frames.filter(hasIssue), 'issue');
    const mostFrequentIssue = maxBy(Object.keys(frameCounts), (issue) => frameCounts[issue]);
    // Any mix of issues raises the most frequent one, but only one steady issue replaces it.
    const isEvidence =
      framingIssue === null ? hasIssue : ({ issue }) => issue === mostFrequentIssue;
    return holdsForMajority(ISSUE_WINDOW_MS, isEvidence) ? mostFrequentIssue : framingIssue;
  }

  /** @param {{ isLying: boolean, isRepUnderWay: boolean }} activity */
  function update(pose, body, activity) {
    const { timestampMs } = pose;
    firstFrameMs ??= timestampMs;
    if (body.confidence >= MIN_REP_CONFIDENCE) confidentAtMs = timestampMs;
    const isViewClear =
      body.viewIssue === null && timestampMs - confidentAtMs <= CONFIDENCE_TIMEOUT_MS;
    const issue = isViewClear ? getPositionIssue(body, activity) : getViewIssue(pose, body);

    frames = frames.filter((frame) => timestampMs - frame.timestampMs <= ISSUE_WINDOW_MS);
    frames.push({ timestampMs, issue, isReady: activity.isLying && issue === null });
    framingIssue = selectIssue();
    if (holdsForMajority(READY_WINDOW_MS, ({ isReady }) => isReady !== isLyingReady)) {
      isLyingReady = !isLyingReady;
    }
    return { framingIssue, isLyingReady };
  }

  return { update };
}
