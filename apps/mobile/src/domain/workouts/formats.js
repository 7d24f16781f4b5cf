import times from 'lodash/times';

const EMOM_ROUND_SECONDS = 60;
const TABATA_ROUND_COUNT = 8;
const TABATA_WORK_SECONDS = 20;
const TABATA_REST_SECONDS = 10;

export function buildDescendingBlocks(setTargets, restSeconds) {
  return setTargets
    .flatMap((targetReps) => [
      { kind: 'reps', targetReps },
      { kind: 'rest', seconds: restSeconds },
    ])
    .slice(0, -1);
}

/** Has no rest blocks: the engine turns the remainder of each minute into rest. */
export function buildEmomBlocks(targetReps, roundCount) {
  return times(roundCount, () => ({
    kind: 'time',
    seconds: EMOM_ROUND_SECONDS,
    targetReps,
  }));
}

export function buildTabataBlocks(targetReps) {
  return times(TABATA_ROUND_COUNT, () => [
    { kind: 'time', seconds: TABATA_WORK_SECONDS, targetReps },
    { kind: 'rest', seconds: TABATA_REST_SECONDS },
  ]).flat();
}
