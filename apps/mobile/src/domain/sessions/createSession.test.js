import { expect, test } from 'vitest';

import {
  createRepsBlock,
  createRestBlock,
  RunDriver,
  SHALLOW_ATTEMPT,
} from '../../../../../tests/support/RunDriver';
import { createWorkout, FREE_COUNT_WORKOUT } from '../workouts/workout';
import { createSession } from './createSession';

const startFreeCount = () => new RunDriver(FREE_COUNT_WORKOUT).completeCountdown();

test('the duration includes rests and the average pace does not', () => {
  const workout = createWorkout('descending', [
    createRepsBlock(4),
    createRestBlock(30),
    createRepsBlock(2),
  ]);
  const { run } = new RunDriver(workout)
    .completeCountdown()
    .addAttempts(4)
    .advanceSeconds(30)
    .addAttempts(2);
  expect(createSession(run)).toMatchObject({
    durationSec: 36,
    avgPaceRpm: 60,
    totalReps: 6,
    maxSetReps: 4,
  });
});

test('the set under way in an unfinished run is kept', () => {
  expect(createSession(startFreeCount().addAttempts(7).run).sets).toEqual([
    { reps: 7, targetReps: null, durationSec: 7 },
  ]);
});

test.each([
  { countedCount: 5, refusedCount: 0, romScore: 100 },
  { countedCount: 5, refusedCount: 3, romScore: 63 },
  { countedCount: 299, refusedCount: 1, romScore: 99 },
  { countedCount: 0, refusedCount: 3, romScore: 0 },
  { countedCount: 0, refusedCount: 0, romScore: null },
])(
  '$countedCount counted and $refusedCount refused score $romScore',
  ({ countedCount, refusedCount, romScore }) => {
    const { run } = startFreeCount()
      .addAttempts(countedCount)
      .addAttempts(refusedCount, SHALLOW_ATTEMPT);
    expect(createSession(run).romScore).toBe(romScore);
  },
);

test('one tapped rep makes the session unverified', () => {
  expect(createSession(startFreeCount().addAttempts(9).dispatchEvent('tap').run).verified).toBe(
    false,
  );
});

test('tapped reps do not raise the range-of-motion score', () => {
  const { run } = startFreeCount().addAttempts(1, SHALLOW_ATTEMPT).dispatchEvent('tap');
  expect(createSession(run).romScore).toBe(0);
});
