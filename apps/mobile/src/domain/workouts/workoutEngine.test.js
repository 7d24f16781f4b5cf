import { describe, expect, test } from 'vitest';

import {
  createRepsBlock,
  createRestBlock,
  createTimeBlock,
  FULL_ATTEMPT,
  RunDriver,
  SHALLOW_ATTEMPT,
} from '../../../../../tests/support/RunDriver';
import { createSession } from '../sessions/createSession';
import { MAX_ATTEMPTS_PER_SESSION, sessionSchema } from '../sessions/session';
import { buildEmomBlocks } from './formats';
import { createWorkout, FREE_COUNT_WORKOUT, MAX_TEST_WORKOUT } from './workout';
import { IDLE_TIMEOUT_SEC, REST_EXTENSION_SEC, resumeRun } from './workoutEngine';
import { getRemainingSec, getTotalReps, hasProgress } from './workoutRun';

const TWO_SETS = createWorkout('descending', [
  createRepsBlock(3),
  createRestBlock(30),
  createRepsBlock(2),
]);
const EMOM = createWorkout('emom', buildEmomBlocks(3, 2));

const startWorkout = (workout) => new RunDriver(workout).completeCountdown();

describe('setup', () => {
  test('lasts until the countdown is started', () => {
    expect(new RunDriver(MAX_TEST_WORKOUT).advanceMs(600_000).phase).toBe('setup');
  });

  test('is not paused by an interruption, such as a permission prompt', () => {
    expect(new RunDriver(MAX_TEST_WORKOUT).dispatchEvent('interrupt').phase).toBe('setup');
  });

  test('and the countdown do not count as progress', () => {
    expect(
      hasProgress(new RunDriver(MAX_TEST_WORKOUT).startCountdown().advanceSeconds(4).run),
    ).toBe(false);
  });
});

describe('a set of reps', () => {
  test('ends on its target', () => {
    const { run, phase } = startWorkout(TWO_SETS).addAttempts(3);
    expect(phase).toBe('rest');
    expect(run.sets).toEqual([{ reps: 3, targetReps: 3, durationSec: 3 }]);
  });

  test('logs a refused attempt without counting it', () => {
    const { run } = startWorkout(TWO_SETS).addAttempts(3, SHALLOW_ATTEMPT);
    expect([run.reps.length, getTotalReps(run)]).toEqual([3, 0]);
  });

  test('ends after the idle timeout, measured from the last counted rep', () => {
    const driver = startWorkout(TWO_SETS).advanceSeconds(10).addAttempts(1);
    expect(driver.advanceSeconds(IDLE_TIMEOUT_SEC - 1).phase).toBe('work');
    expect(driver.advanceSeconds(1).phase).toBe('rest');
  });

  test('has its whole idle timeout again after a pause', () => {
    const driver = startWorkout(TWO_SETS).advanceSeconds(IDLE_TIMEOUT_SEC - 1);
    driver.dispatchEvent('pause').dispatchEvent('resume').completeCountdown();
    expect(getRemainingSec(driver.run)).toBe(IDLE_TIMEOUT_SEC);
  });

  test('can be ended short of its target', () => {
    const { run, phase } = startWorkout(TWO_SETS).addAttempts(1).dispatchEvent('endSet');
    expect([phase, run.sets[0].reps]).toEqual(['rest', 1]);
  });

  test('without a target never times out', () => {
    expect(startWorkout(FREE_COUNT_WORKOUT).advanceMs(3_600_000).phase).toBe('work');
  });
});

describe('a timed set', () => {
  test('counts past its target', () => {
    const { run } = startWorkout(createWorkout('tabata', [createTimeBlock(20, 3)])).addAttempts(5);
    expect(getTotalReps(run)).toBe(5);
  });

  test('does not count a rep that ends after its time, even before the next tick', () => {
    const driver = startWorkout(MAX_TEST_WORKOUT).advanceMs(59_990);
    driver.timestampMs += 20;
    expect(getTotalReps(driver.dispatchEvent('attempt', { attempt: FULL_ATTEMPT }).run)).toBe(0);
  });
});

describe('an EMOM', () => {
  test('turns the remainder of the minute into rest', () => {
    const { run, phase } = startWorkout(EMOM).addAttempts(3);
    expect([phase, getRemainingSec(run)]).toEqual(['rest', 57]);
  });

  test('starts the next minute on time after a missed target', () => {
    const { run, phase } = startWorkout(EMOM).addAttempts(2).advanceSeconds(58);
    expect(phase).toBe('work');
    expect(run.sets).toEqual([{ reps: 2, targetReps: 3, durationSec: 60 }]);
  });

  test('finishes on the last rep of its last minute', () => {
    expect(startWorkout(EMOM).addAttempts(3).advanceSeconds(57).addAttempts(3).phase).toBe(
      'finished',
    );
  });
});

describe('a rest', () => {
  const startRest = () => startWorkout(TWO_SETS).addAttempts(3);

  test('leads into the next set by itself', () => {
    expect(startRest().advanceSeconds(30).phase).toBe('work');
  });

  test('can be lengthened', () => {
    expect(getRemainingSec(startRest().dispatchEvent('extendRest').run)).toBe(
      30 + REST_EXTENSION_SEC,
    );
  });

  test('that is skipped waits for the user to lie down', () => {
    const { run, phase } = startRest().dispatchEvent('skipRest');
    expect([phase, run.interval.blockIndex]).toEqual(['setup', 2]);
  });

  test('resumes without a countdown', () => {
    expect(startRest().dispatchEvent('pause').dispatchEvent('resume').startCountdown().phase).toBe(
      'rest',
    );
  });

  test('that is nearly over resumes with a countdown', () => {
    const driver = startRest().advanceSeconds(29).dispatchEvent('pause').dispatchEvent('resume');
    expect(driver.startCountdown().phase).toBe('countdown');
  });
});

describe('resuming', () => {
  test('waits for the user to lie down again', () => {
    const driver = startWorkout(MAX_TEST_WORKOUT).addAttempts(2).dispatchEvent('pause');
    expect(driver.dispatchEvent('resume').run).toMatchObject({ status: 'setup', wasPaused: true });
  });

  test('from the first countdown does not mark the workout as paused', () => {
    const driver = new RunDriver(MAX_TEST_WORKOUT).startCountdown().dispatchEvent('pause');
    expect(driver.dispatchEvent('resume').run.wasPaused).toBe(false);
  });

  test('a stored run continues on a clock with a new origin', () => {
    const driver = startWorkout(MAX_TEST_WORKOUT).addAttempts(20);
    driver.run = resumeRun(JSON.parse(JSON.stringify(driver.run)));
    driver.timestampMs = 0;
    driver.completeCountdown().addAttempts(1);
    expect([getTotalReps(driver.run), getRemainingSec(driver.run)]).toEqual([21, 39]);
  });
});

describe('ending', () => {
  test('a free count completes it', () => {
    expect(startWorkout(FREE_COUNT_WORKOUT).addAttempts(2).dispatchEvent('end').run.completed).toBe(
      true,
    );
  });

  test.each(['end', 'endSet'])('a max test early with "%s" does not complete it', (type) => {
    const { run } = startWorkout(MAX_TEST_WORKOUT).addAttempts(2).dispatchEvent(type);
    expect(run).toMatchObject({ status: 'finished', completed: false });
  });

  test('in a rest lists only the sets that were begun', () => {
    const { run } = startWorkout(TWO_SETS).addAttempts(3).dispatchEvent('end');
    expect([run.sets.length, run.completed]).toEqual([1, false]);
  });

  test('in the rest after the last set completes the workout', () => {
    const workout = createWorkout('tabata', [createTimeBlock(20), createRestBlock(10)]);
    expect(startWorkout(workout).advanceSeconds(22).dispatchEvent('end').run.completed).toBe(true);
  });

  test('happens by itself at MAX_ATTEMPTS_PER_SESSION, with a session that can be saved', () => {
    const { run, phase } = startWorkout(FREE_COUNT_WORKOUT).addAttempts(
      MAX_ATTEMPTS_PER_SESSION + 5,
    );
    expect(phase).toBe('finished');
    expect(sessionSchema.parse(createSession(run)).totalReps).toBe(MAX_ATTEMPTS_PER_SESSION);
  });
});
