import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createHold, createTransition, LYING_POSTURE } from '../../dev/athlete/motion';
import { repeatCounted } from './support/countingRun';
import {
  distortBetween,
  fillWithNaN,
  hidePerson,
  swapSides,
  transformView,
} from './support/distortions';
import { countLandmarks } from './support/generatedLandmarks';
import { createSet, LEAD_IN_MS, SITTING } from './support/routines';

const REP_COUNT = 6;
const SET = createSet({ repCount: REP_COUNT });
const timesInSetMs = fc.integer({ min: LEAD_IN_MS, max: 6000 });

test('a 300 ms dropout loses no rep, wherever it falls', () => {
  fc.assert(
    fc.property(timesInSetMs, fc.integer({ min: 900, max: 2500 }), (startMs, durationMs) => {
      const set = createSet({ repCount: REP_COUNT, durationMs, restMs: 0 });
      const distort = distortBetween(startMs, startMs + 300, hidePerson);
      expect(countLandmarks(set, { distort }).outcomes).toEqual(repeatCounted(REP_COUNT));
    }),
  );
});

test('a 300 ms dropout never turns a half rep into a counted one', () => {
  fc.assert(
    fc.property(timesInSetMs, fc.nat(5000), (startMs, jitterSeed) => {
      const set = createSet({ repCount: REP_COUNT, riseDeg: 40 });
      const distort = distortBetween(startMs, startMs + 300, hidePerson);
      expect(countLandmarks(set, { distort, jitterSeed }).outcomes).not.toContain('counted');
    }),
  );
});

test('a rep that spans a long dropout is no attempt', () => {
  const routine = [
    createHold(1000),
    createTransition(LYING_POSTURE, SITTING, 800),
    createHold(3000, SITTING),
    createTransition(SITTING, LYING_POSTURE, 800),
  ];
  const distort = distortBetween(1800, 4800, hidePerson);
  expect(countLandmarks(routine, { distort }).attempts).toEqual([]);
});

test('a movement in which most poses are unusable is no attempt', () => {
  const distort = (landmarks, timeMs) => (timeMs % 900 < 200 ? landmarks : hidePerson(landmarks));
  const set = createSet({ repCount: 3, durationMs: 4000 });
  expect(countLandmarks(set, { distort }).attempts).toEqual([]);
});

test('a frame of NaN does not change the count', () => {
  fc.assert(
    fc.property(timesInSetMs, (startMs) => {
      const distort = distortBetween(startMs, startMs + 100, fillWithNaN);
      expect(countLandmarks(SET, { distort }).outcomes).toEqual(repeatCounted(REP_COUNT));
    }),
  );
});

test('a frame of NaN never reaches the depth', () => {
  const { readings } = countLandmarks(SET, { distort: distortBetween(1500, 1600, fillWithNaN) });
  expect(readings.filter(({ depth }) => !(depth >= 0 && depth <= 1))).toEqual([]);
});

test('one frame with the shoulders in the wrong position does not change the count', () => {
  const shoulderOffsets = fc.constantFrom({ x: -125, y: 0 }, { x: 0, y: -125 });
  fc.assert(
    fc.property(timesInSetMs, shoulderOffsets, (startMs, offset) => {
      const distort = distortBetween(startMs, startMs + 60, (landmarks) => {
        const { x, y, score } = landmarks.rightHip;
        const shoulder = { x: x + offset.x, y: y + offset.y, score };
        return { ...landmarks, leftShoulder: shoulder, rightShoulder: shoulder };
      });
      const { outcomes } = countLandmarks(
        createSet({ repCount: 3, durationMs: 2500, restMs: 800 }),
        { distort },
      );
      expect(outcomes.filter((outcome) => outcome === 'counted')).toHaveLength(3);
    }),
  );
});

test('left and right swapping changes no RepEvent', () => {
  const distort = (landmarks, timeMs) => (timeMs % 300 < 150 ? swapSides(landmarks) : landmarks);
  expect(countLandmarks(SET, { distort }).attempts).toEqual(countLandmarks(SET).attempts);
});

test('counting carries on when the phone is nudged by up to 15 degrees', () => {
  fc.assert(
    fc.property(timesInSetMs, fc.integer({ min: -15, max: 15 }), (startMs, rollDeg) => {
      const distort = distortBetween(startMs, Infinity, transformView({ rollDeg }));
      expect(countLandmarks(SET, { distort }).outcomes).toEqual(repeatCounted(REP_COUNT));
    }),
  );
});

test('a slow device that infers 5 times a second counts 60 reps a minute exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 130, max: 200 }), fc.nat(5000), (intervalMs, jitterSeed) => {
      const set = createSet({ repCount: 10, durationMs: 1000, restMs: 0 });
      expect(countLandmarks(set, { intervalMs, jitterSeed }).outcomes).toEqual(repeatCounted(10));
    }),
  );
});
