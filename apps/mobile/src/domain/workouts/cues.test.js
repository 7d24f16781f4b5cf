import { expect, test } from 'vitest';

import {
  createRepsBlock,
  createRestBlock,
  RunDriver,
  SHALLOW_ATTEMPT,
} from '../../../../../tests/support/RunDriver';
import { IDLE_WARNING_SEC } from './cues';
import { createWorkout, MAX_TEST_WORKOUT } from './workout';
import { IDLE_TIMEOUT_SEC } from './workoutEngine';

const createTwoSets = (firstTarget, secondTarget) =>
  createWorkout('descending', [
    createRepsBlock(firstTarget),
    createRestBlock(30),
    createRepsBlock(secondTarget),
  ]);

const startWorkout = (workout) => new RunDriver(workout).completeCountdown().clearCues();

test('a workout speaks its countdown, counts, rest and result in order', () => {
  const driver = new RunDriver(createTwoSets(2, 1)).completeCountdown();
  driver.addAttempts(2).advanceSeconds(30).addAttempts(1);
  expect(driver.cueTexts).toEqual([
    ...['Get ready. 2 reps', 'Three', 'Two', 'One', 'Go', '1', '2'],
    ...['Rest 30 seconds. Next, 1 rep', 'Three', 'Two', 'One', 'Go. 1 rep', '1'],
    'Workout complete. 3 reps',
  ]);
});

test('a timed set speaks its last three seconds', () => {
  expect(startWorkout(MAX_TEST_WORKOUT).advanceSeconds(59).cueTexts).toEqual([
    'Three seconds',
    'Two',
    'One',
  ]);
});

test('a second is spoken once, however many ticks fall in it', () => {
  const driver = startWorkout(MAX_TEST_WORKOUT).advanceMs(57_000).advanceMs(100).advanceMs(100);
  expect(driver.cueTexts).toEqual(['Three seconds']);
});

test('seconds that a late tick skipped are not spoken', () => {
  expect(startWorkout(MAX_TEST_WORKOUT).advanceMs(59_500).cueTexts).toEqual(['One']);
});

test('a refused rep gets its reason instead of a number', () => {
  expect(startWorkout(MAX_TEST_WORKOUT).addAttempts(1, SHALLOW_ATTEMPT).cueTexts).toEqual([
    'Come up higher',
  ]);
});

test('an idle set warns before it ends', () => {
  const driver = startWorkout(createTwoSets(5, 5)).advanceSeconds(
    IDLE_TIMEOUT_SEC - IDLE_WARNING_SEC,
  );
  expect(driver.cueTexts).toEqual(['One more, or the set ends']);
});

test("counting aloud stops past 300 reps of the workout's total", () => {
  const driver = startWorkout(createTwoSets(298, 10)).addAttempts(298).advanceSeconds(30);
  expect(driver.clearCues().addAttempts(5).cueTexts).toEqual(['1', '2']);
});
