import { expect, test } from 'vitest';

import { describeWorkout } from './describeWorkout';
import { buildDescendingBlocks, buildEmomBlocks, buildTabataBlocks } from './formats';
import { FREE_COUNT_WORKOUT } from './workout';

const TEN_REPS = { kind: 'reps', targetReps: 10 };
const THIRTY_SECONDS = { kind: 'time', seconds: 30 };

test.each([
  ['20-15-10-5 reps · 5 min', buildDescendingBlocks([20, 15, 10, 5], 60)],
  ['5 × 1 rep in 60 s · 5 min', buildEmomBlocks(1, 5)],
  ['No target · Untimed', FREE_COUNT_WORKOUT.blocks],
  ['10 reps · 20 s', [TEN_REPS]],
  ['2 sets · 50 s', [TEN_REPS, THIRTY_SECONDS]],
  ['2 × max reps in 30 s · 1 min', [THIRTY_SECONDS, THIRTY_SECONDS]],
  ['9 sets · 3 min', Array(9).fill(TEN_REPS)],
  ['0 sets · 0 s', []],
])('describes "%s"', (expectedText, blocks) => {
  expect(describeWorkout({ blocks }).text).toBe(expectedText);
});

test('a Tabata has 8 sets in 240 seconds', () => {
  expect(describeWorkout({ blocks: buildTabataBlocks(5) })).toMatchObject({
    setCount: 8,
    totalTargetReps: 40,
    estimatedSec: 240,
  });
});
