import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createHold,
  createRoundTrip,
  createSitUps,
  createTransition,
  HALF_REP_RISE_DEG,
  LYING_POSTURE,
} from '../../dev/athlete/motion';
import { repeatCounted } from './support/countingRun';
import { setScores, transformView } from './support/distortions';
import { countLandmarks } from './support/generatedLandmarks';
import {
  createSet,
  LEAD_IN_MS,
  repeatMotion,
  SITTING,
  SQUATTING,
  STANDING,
  STRAIGHT_LEGS,
  WALK_IN_LIE_DOWN_AND_LEAVE,
} from './support/routines';

const jitterSeeds = fc.nat(5000);
const raiseTorso = (riseDeg) => ({ ...LYING_POSTURE, torsoDeg: 180 - riseDeg });

describe('counted reps', () => {
  test('a set counts exactly at any valid pace, distance, lean and direction', () => {
    const sets = fc.record({
      repCount: fc.integer({ min: 1, max: 6 }),
      durationMs: fc.integer({ min: 700, max: 5400 }),
      restMs: fc.nat(3000),
    });
    const views = fc.record({
      rollDeg: fc.integer({ min: -20, max: 20 }),
      scale: fc.constantFrom(0.9, 1, 1.5),
      isMirrored: fc.boolean(),
    });
    fc.assert(
      fc.property(sets, views, jitterSeeds, (set, view, jitterSeed) => {
        const { outcomes } = countLandmarks(createSet(set), {
          distort: transformView(view),
          jitterSeed,
        });
        expect(outcomes).toEqual(repeatCounted(set.repCount));
      }),
    );
  });

  test('90 reps a minute count exactly', () => {
    const set = createSet({ repCount: 90, durationMs: 60_000 / 90, restMs: 0 });
    expect(countLandmarks(set, { jitterSeed: 0 }).outcomes).toEqual(repeatCounted(90));
  });

  test('5.5 s reps count exactly', () => {
    const set = createSet({ repCount: 20, durationMs: 5500, restMs: 0 });
    expect(countLandmarks(set, { jitterSeed: 0 }).outcomes).toEqual(repeatCounted(20));
  });

  test('resting on the floor does not add to the duration of the next rep', () => {
    const set = createSet({ repCount: 3, restMs: 45_000 });
    expect(countLandmarks(set, { jitterSeed: 0 }).outcomes).toEqual(repeatCounted(3));
  });

  test('a RepEvent holds the duration and the deepest angle', () => {
    const [attempt] = countLandmarks(createSet({ repCount: 1, durationMs: 2000 })).attempts;
    expect(attempt).toMatchObject({ depthOk: true, minAngleDeg: 44, refusalReason: null });
    expect(Math.abs(attempt.durationMs - 2000)).toBeLessThan(100);
  });

  test('a rep is counted in the last fifth of its descent, before the back lands', () => {
    const [attempt] = countLandmarks(createSet({ repCount: 1, durationMs: 2000 })).attempts;
    expect(attempt.t - LEAD_IN_MS).toBeGreaterThan(1700);
    expect(attempt.t - LEAD_IN_MS).toBeLessThan(2000);
  });
});

describe('refused attempts', () => {
  test.each([
    ['a half rep', { riseDeg: HALF_REP_RISE_DEG }, 'shallow'],
    ['a rep that stops at 72 degrees', { riseDeg: 60 }, 'shallow'],
    ['a low crunch', { riseDeg: 15 }, 'shallow'],
    ['a 0.45 s rep', { durationMs: 450 }, 'tooFast'],
    ['a 6.5 s rep', { durationMs: 6500 }, 'tooSlow'],
  ])('%s is logged with its reason', (_name, options, refusalReason) => {
    const { outcomes } = countLandmarks(createSet({ repCount: 2, ...options }));
    expect(outcomes).toEqual([refusalReason, refusalReason]);
  });

  test('a crunch with raised legs is shallow although the hip angle passes 70 degrees', () => {
    const legsUp = { ...LYING_POSTURE, thighDeg: 95, shinDeg: 0 };
    const routine = [
      createHold(1000, legsUp),
      createRoundTrip(legsUp, { ...legsUp, torsoDeg: 150 }, 1500),
    ];
    expect(countLandmarks(routine).outcomes).toEqual(['shallow']);
  });
});

describe('movements that are no attempt', () => {
  const repeatFrom = (start, changes) => [
    createHold(1000, start),
    ...repeatMotion(5, createRoundTrip(start, { ...start, ...changes }, 2000)),
  ];

  test.each([
    ['breathing', repeatFrom(LYING_POSTURE, { torsoDeg: 178 })],
    ['lifting the head', repeatFrom(LYING_POSTURE, { torsoDeg: 175, neckFlexionDeg: 55 })],
    ['squats', repeatFrom(STANDING, SQUATTING)],
    ['leg raises', repeatFrom(STRAIGHT_LEGS, { thighDeg: 115, shinDeg: 115 })],
    ['push-ups', repeatFrom(STRAIGHT_LEGS, { torsoDeg: 160, thighDeg: -20, shinDeg: -20 })],
    ['lying down and getting up', [...WALK_IN_LIE_DOWN_AND_LEAVE, ...WALK_IN_LIE_DOWN_AND_LEAVE]],
  ])('%s', (_name, routine) => {
    fc.assert(
      fc.property(jitterSeeds, (jitterSeed) => {
        expect(countLandmarks(routine, { jitterSeed }).attempts).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });

  test('sit-ups that are never seen at a confidence of 0.5', () => {
    const { attempts } = countLandmarks(createSet({ repCount: 3 }), { distort: setScores(0.49) });
    expect(attempts).toEqual([]);
  });

  test('reps that never return to the floor', () => {
    expect(countLandmarks(repeatFrom(raiseTorso(40), SITTING)).attempts).toEqual([]);
  });

  test('sitting up for a break and lying down again', () => {
    const routine = [
      createHold(1000),
      createTransition(LYING_POSTURE, SITTING, 1000),
      createHold(30_000, SITTING),
      createTransition(SITTING, LYING_POSTURE, 1000),
    ];
    expect(countLandmarks(routine).attempts).toEqual([]);
  });
});

describe('hovering', () => {
  test.each([
    ['attempt', 12],
    ['down', 18],
    ['up', 62],
  ])('at the %s threshold in both directions leaves one rep', (_name, riseDeg) => {
    const threshold = raiseTorso(riseDeg - 3);
    const hover = repeatMotion(3, createRoundTrip(threshold, raiseTorso(riseDeg + 3), 400));
    const routine = [
      createHold(2000),
      createTransition(LYING_POSTURE, threshold, 400),
      ...hover,
      createRoundTrip(threshold, SITTING, 1200),
      ...hover,
      createTransition(threshold, LYING_POSTURE, 400),
    ];
    expect(countLandmarks(routine).outcomes).toEqual(['counted']);
  });
});

describe('depth', () => {
  const getDepths = (routine) => countLandmarks(routine).readings.map(({ depth }) => depth);

  test('is 0 while lying', () => {
    expect(new Set(getDepths([createHold(1000)]))).toEqual(new Set([0]));
  });

  test('reaches 1 exactly when the rep is deep enough', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 100 }), (riseDeg) => {
        const set = createSet({ repCount: 1, riseDeg });
        expect(getDepths(set).includes(1)).toBe(countLandmarks(set).attempts[0].depthOk);
      }),
    );
  });
});

test('cancelAttempt drops the rep under way and no later one', () => {
  const routine = [createHold(1000), ...createSitUps({ repCount: 3, durationMs: 2000 })];
  expect(countLandmarks(routine, { cancelAtMs: 2000 }).outcomes).toEqual(repeatCounted(2));
});
