// Targets are `{ descending, emom, tabata }`, each an array of fractional reps: one for each descending
// set, and one for all rounds of a timed format. They are rounded only when blocks are built, so that
// rises of 10% add up for a small target. A `sizing` is `{ baselineMaxReps, level, week }`; a plan is one.
// Its `week` is null for a workout outside the plan.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import { buildDescendingBlocks, buildEmomBlocks, buildTabataBlocks } from '../workouts/formats';
import { MAX_TEST_WORKOUT } from '../workouts/workout';

export const MIN_TARGET_REPS = 1;

export const LEVEL_SETTINGS = {
  beginner: { setCount: 3, restSeconds: 90, emomRoundCount: 5 },
  intermediate: { setCount: 4, restSeconds: 60, emomRoundCount: 6 },
  advanced: { setCount: 5, restSeconds: 45, emomRoundCount: 7 },
};

// Fractions of the baseline.
const FIRST_WEEK_RATIOS = { min: 0.4, max: 0.6 };
// The first set starts one rise below the cap of week 1.
const FIRST_WEEK_DESCENDING_RATIOS = { first: 0.54, last: 0.4 };
const DESCENDING_RATIOS = { first: 0.6, last: 0.3 };
const EMOM_RATIO = 0.4;
const TABATA_RATIO = 0.18;

// Fractions of the first set's cap, so that sets at their caps still descend.
const DESCENDING_CAP_RATIOS = { first: 1, last: 0.85 };

// A set's cap is this many seconds at test pace, which cannot be repeated for a whole interval.
const MAX_WORK_SECONDS = { descending: 48, emom: 36, tabata: 15 };

// A baseline under MIN_PACE_RPM measures strength, not speed.
const MIN_PACE_RPM = 20;
// The counter refuses a rep shorter than 0.6 s.
const MAX_PACE_RPM = 100;

function interpolateRatios({ first, last }, level) {
  const { setCount } = LEVEL_SETTINGS[level];
  const step = (last - first) / (setCount - 1);
  return times(setCount, (index) => first + index * step);
}

/** Returns the whole reps within 40–60% of the baseline, or those on either side if there are none. */
function getFirstWeekRange(baselineMaxReps) {
  const bounds = [
    Math.ceil(baselineMaxReps * FIRST_WEEK_RATIOS.min),
    Math.floor(baselineMaxReps * FIRST_WEEK_RATIOS.max),
  ].map((reps) => Math.max(reps, MIN_TARGET_REPS));
  return { minReps: Math.min(...bounds), maxReps: Math.max(...bounds) };
}

const getWeekRange = ({ baselineMaxReps, week }) =>
  week === 1 ? getFirstWeekRange(baselineMaxReps) : { minReps: MIN_TARGET_REPS, maxReps: Infinity };

/** Returns the highest value of each target, in the shape of the targets. */
export function getTargetCaps(sizing) {
  const { minReps, maxReps } = getWeekRange(sizing);
  const paceRpm = clamp(sizing.baselineMaxReps, MIN_PACE_RPM, MAX_PACE_RPM);
  const getCap = (workSeconds) => Math.min(Math.floor((paceRpm * workSeconds) / 60), maxReps);
  return {
    descending: interpolateRatios(DESCENDING_CAP_RATIOS, sizing.level).map((ratio) =>
      Math.max(getCap(MAX_WORK_SECONDS.descending) * ratio, minReps),
    ),
    emom: [getCap(MAX_WORK_SECONDS.emom)],
    tabata: [getCap(MAX_WORK_SECONDS.tabata)],
  };
}

function clampTargets(targets, sizing) {
  const caps = getTargetCaps(sizing);
  return mapValues(targets, (values, type) =>
    values.map((value, index) => clamp(value, MIN_TARGET_REPS, caps[type][index])),
  );
}

export function scaleTargets(targets, factor, sizing) {
  const scaledTargets = mapValues(targets, (values) => values.map((value) => value * factor));
  return clampTargets(scaledTargets, sizing);
}

export function createTargets(sizing) {
  const { baselineMaxReps, level, week } = sizing;
  const { minReps } = getWeekRange(sizing);
  const toSetTarget = (ratio) => Math.max(baselineMaxReps * ratio, minReps);
  const descendingRatios = week === 1 ? FIRST_WEEK_DESCENDING_RATIOS : DESCENDING_RATIOS;
  const targets = {
    descending: interpolateRatios(descendingRatios, level).map(toSetTarget),
    emom: [toSetTarget(EMOM_RATIO)],
    tabata: [baselineMaxReps * TABATA_RATIO],
  };
  return clampTargets(targets, sizing);
}

export function buildBlocks(type, { targets, level }) {
  if (type === 'maxtest') return MAX_TEST_WORKOUT.blocks;
  const { restSeconds, emomRoundCount } = LEVEL_SETTINGS[level];
  const targetReps = targets[type].map(Math.round);
  if (type === 'descending') return buildDescendingBlocks(targetReps, restSeconds);
  if (type === 'emom') return buildEmomBlocks(targetReps[0], emomRoundCount);
  return buildTabataBlocks(targetReps[0]);
}
