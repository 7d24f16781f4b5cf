import * as fc from 'fast-check';
import times from 'lodash/times';
import { expect, test } from 'vitest';

import {
  createRepsBlock,
  createRestBlock,
  createTimeBlock,
  FULL_ATTEMPT,
  RunDriver,
  SHALLOW_ATTEMPT,
} from '../../../../../tests/support/RunDriver';
import { createSession } from '../sessions/createSession';
import { isCountedRep, sessionSchema } from '../sessions/session';
import { buildTabataBlocks } from './formats';
import { getRunView } from './runView';
import { createWorkout, FREE_COUNT_WORKOUT } from './workout';
import { workoutRunSchema } from './workoutRun';

const TABATA = createWorkout('tabata', buildTabataBlocks(5));

const secondsArbitrary = fc.integer({ min: 1, max: 40 });
const targetArbitrary = fc.integer({ min: 1, max: 5 });
const blockArbitrary = fc.oneof(
  targetArbitrary.map(createRepsBlock),
  secondsArbitrary.map((seconds) => createTimeBlock(seconds)),
  secondsArbitrary.map(createRestBlock),
);
const minuteArbitrary = targetArbitrary.map((targetReps) => createTimeBlock(60, targetReps));
const workoutArbitrary = fc.oneof(
  fc.constantFrom(TABATA, FREE_COUNT_WORKOUT),
  fc.array(minuteArbitrary, { minLength: 1 }).map((blocks) => createWorkout('emom', blocks)),
  fc
    .array(blockArbitrary, { minLength: 1 })
    .filter((blocks) => blocks.some(({ kind }) => kind !== 'rest'))
    .map((blocks) => createWorkout('custom', blocks)),
);
const stepArbitrary = fc.record({
  delayMs: fc.nat(60_000).map((tenths) => tenths / 10),
  type: fc.oneof(
    fc.constantFrom('start', 'attempt', 'tap', 'resume'),
    fc.constantFrom(
      'attempt',
      'endSet',
      'skipRest',
      'extendRest',
      'pause',
      'interrupt',
      'start',
      'resume',
    ),
  ),
  attempt: fc.constantFrom(FULL_ATTEMPT, SHALLOW_ATTEMPT),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 120 });

const getProgress = (run) => getRunView(run).progress ?? 0;

/** Calls `checkStep(run, runBeforeEvent)` after each random event of random workouts. */
function assertForEachStep(checkStep) {
  fc.assert(
    fc.property(workoutArbitrary, stepsArbitrary, (workout, steps) => {
      const driver = new RunDriver(workout);
      for (const { delayMs, type, attempt } of steps) {
        const runBeforeEvent = driver.advanceMs(delayMs).run;
        checkStep(driver.dispatchEvent(type, { attempt, countdownSec: 3 }).run, runBeforeEvent);
      }
    }),
  );
}

test('a Tabata lasts 240 s, in eight sets of 20 s, however uneven the ticks', () => {
  const gapsArbitrary = fc.array(
    fc.integer({ min: 500, max: 900_000 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(gapsArbitrary, (gapsMs) => {
      const driver = new RunDriver(TABATA).completeCountdown();
      const endMs = driver.timestampMs + 240_000;
      for (let index = 0; driver.phase !== 'finished'; index++) {
        driver.advanceMs(gapsMs[index % gapsMs.length]);
        expect(driver.phase === 'finished').toBe(Math.round(driver.timestampMs) >= endMs);
      }
      expect(driver.run.elapsedMs).toBe(240_000);
      expect(driver.run.sets.map(({ durationSec }) => durationSec)).toEqual(times(8, () => 20));
    }),
  );
});

test('time in a pause, and in the setup and countdown after it, is not counted', () => {
  const cycleArbitrary = fc.record({
    workMs: fc.nat(90_000),
    pauseMs: fc.nat(),
    setupMs: fc.nat(90_000),
  });
  fc.assert(
    fc.property(fc.array(cycleArbitrary), (cycles) => {
      const driver = new RunDriver(FREE_COUNT_WORKOUT);
      let expectedMs = 0;
      for (const { workMs, pauseMs, setupMs } of cycles) {
        driver.advanceMs(setupMs).completeCountdown().advanceMs(workMs);
        driver.dispatchEvent('pause').advanceMs(pauseMs).dispatchEvent('resume');
        expectedMs += workMs;
      }
      expect(driver.run.elapsedMs).toBe(expectedMs);
    }),
  );
});

test('workout time never runs backwards, even if the clock does', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -60_000, max: 10_000 })), (gapsMs) => {
      const driver = new RunDriver(TABATA).completeCountdown();
      for (const gapMs of gapsMs) {
        const { elapsedMs } = driver.run;
        expect(driver.advanceMs(gapMs).run.elapsedMs).toBe(elapsedMs + Math.max(0, gapMs));
      }
    }),
  );
});

test('nothing counts in setup, a countdown, a rest, a pause or after the end', () => {
  assertForEachStep((run, runBeforeEvent) => {
    if (getRunView(runBeforeEvent).phase !== 'work') expect(run.reps).toBe(runBeforeEvent.reps);
  });
});

test('every state round-trips through JSON and workoutRunSchema', () => {
  assertForEachStep((run) => {
    expect(workoutRunSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
  });
});

test('every state makes a valid session whose total is its counted reps', () => {
  assertForEachStep((run) => {
    expect(sessionSchema.parse(createSession(run)).totalReps).toBe(
      run.reps.filter(isCountedRep).length,
    );
  });
});

test('progress never decreases', () => {
  assertForEachStep((run, runBeforeEvent) => {
    expect(getProgress(run)).toBeGreaterThanOrEqual(getProgress(runBeforeEvent));
  });
});

test('progress never exceeds 1', () => {
  assertForEachStep((run) => {
    expect(getProgress(run)).toBeLessThanOrEqual(1);
  });
});
