import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createHold, createTransition, LYING_POSTURE } from '../../dev/athlete/motion';
import { distortBetween, hidePerson, setScores } from './support/distortions';
import { countLandmarks } from './support/generatedLandmarks';
import { createSet, SITTING, STANDING, STRAIGHT_LEGS } from './support/routines';

describe('framingIssue', () => {
  describe.each([67, 200, 500])('with %i ms between poses', (intervalMs) => {
    test.each([
      ['an empty room', 'noPerson', LYING_POSTURE, { distort: hidePerson }],
      [
        'a person below the confidence floor',
        'noPerson',
        LYING_POSTURE,
        { distort: setScores(0.4) },
      ],
      ['a dark room', 'tooDark', LYING_POSTURE, { distort: hidePerson, luminance: 0.03 }],
      ['standing', 'notLying', STANDING, {}],
      ['sitting', 'notLying', SITTING, {}],
      ['straight legs', 'kneesNotBent', STRAIGHT_LEGS, {}],
    ])('reports %s as %s within 3 s', (_name, expectedIssue, posture, options) => {
      const { issues } = countLandmarks([createHold(3000, posture)], { ...options, intervalMs });
      expect(issues).toEqual([expectedIssue]);
    });
  });

  test.each([
    ['a long dropout', hidePerson],
    ['a fall in confidence', setScores(0.4)],
  ])('announces %s in a set within 3 s', (_name, distortion) => {
    const distort = distortBetween(4000, Infinity, distortion);
    expect(countLandmarks(createSet({ repCount: 5 }), { distort }).firstIssueMs).toBeLessThan(7000);
  });

  test('clears within 1 s of the view coming back', () => {
    const { readings } = countLandmarks([createHold(4000)], {
      distort: distortBetween(0, 3000, hidePerson),
    });
    expect(readings.at(-1).framingIssue).toBeNull();
  });

  test('stays null through good reps with a short dropout', () => {
    fc.assert(
      fc.property(fc.integer({ min: 700, max: 5500 }), fc.nat(5000), (durationMs, startMs) => {
        const distort = distortBetween(startMs, startMs + 300, hidePerson);
        const { issues } = countLandmarks(createSet({ repCount: 3, durationMs }), {
          distort,
          jitterSeed: 0,
        });
        expect(issues).toEqual([]);
      }),
    );
  });

  test('stays null in a dark room while the athlete is seen clearly', () => {
    expect(countLandmarks(createSet({ repCount: 2 }), { luminance: 0.03 }).issues).toEqual([]);
  });
});

describe('isLyingReady', () => {
  const getReadyStates = (routine, options) =>
    countLandmarks(routine, { intervalMs: 200, ...options }).readings.map(
      ({ isLyingReady }) => isLyingReady,
    );

  test('turns true after a second of lying with bent knees', () => {
    expect(getReadyStates([createHold(1000)])).toEqual([false, false, false, false, false, true]);
  });

  test('stays false with straight legs', () => {
    expect(getReadyStates([createHold(3000, STRAIGHT_LEGS)])).not.toContain(true);
  });

  test('stays true through a missed frame', () => {
    const distort = distortBetween(2000, 2200, hidePerson);
    expect(getReadyStates([createHold(3000)], { distort }).slice(5)).not.toContain(false);
  });

  test('turns false after sitting up', () => {
    const routine = [
      createHold(2000),
      createTransition(LYING_POSTURE, SITTING, 500),
      createHold(1000, SITTING),
    ];
    expect(getReadyStates(routine).at(-1)).toBe(false);
  });
});
