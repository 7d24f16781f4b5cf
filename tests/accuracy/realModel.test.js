import { describe, expect, test } from 'vitest';

import { getDistance } from '../../apps/mobile/src/domain/counting/geometry';
import { getJoint } from '../../apps/mobile/src/domain/counting/keypoints';
import { drawFigure, getJoints } from '../../dev/athlete/figure';
import {
  createSitUps,
  getPostureAt,
  getRoutineDurationMs,
  HALF_REP_RISE_DEG,
  LYING_POSTURE,
} from '../../dev/athlete/motion';
import { drawAthleteFrame, drawScene } from '../../dev/athlete/scene';
import { repeatCounted } from './support/countingRun';
import { countDrawnFootage } from './support/drawnFootage';
import { HEAD_ON_FIGURE } from './support/headOnFigure';
import {
  createSet,
  createWalk,
  KNEELING,
  SITTING,
  WALK_IN_LIE_DOWN_AND_LEAVE,
} from './support/routines';

const WIDE_VIEW = { left: -100, top: -140, width: 880, height: 520 };
const PORTRAIT_VIEW = { left: 70, top: -250, width: 500, height: 880 };
const BYSTANDER_SHIRT = '#2d62c8';
const THREE_REPS = createSet({ repCount: 3 });

const countRoutine = (routine, getView = () => undefined) =>
  countDrawnFootage(getRoutineDurationMs(routine), (timeMs) =>
    drawAthleteFrame(routine, timeMs, getView(timeMs)),
  );

describe('counting', () => {
  test('counts full reps and refuses half reps', async () => {
    const routine = [...THREE_REPS, ...createSitUps({ repCount: 2, riseDeg: HALF_REP_RISE_DEG })];
    const { outcomes } = await countRoutine(routine);
    expect(outcomes).toEqual([...repeatCounted(3), 'shallow', 'shallow']);
  });

  test('counts 90 reps a minute exactly', async () => {
    const { outcomes } = await countRoutine(
      createSet({ repCount: 8, durationMs: 60_000 / 90, restMs: 0 }),
    );
    expect(outcomes).toEqual(repeatCounted(8));
  });

  test('walking in, lying down and getting up adds no attempt', async () => {
    const { attempts, readings } = await countRoutine(WALK_IN_LIE_DOWN_AND_LEAVE, () => WIDE_VIEW);
    expect(readings.some(({ isLyingReady }) => isLyingReady)).toBe(true);
    expect(attempts).toEqual([]);
  });

  test.each([
    ['turned to portrait', PORTRAIT_VIEW],
    ['nudged', { left: 90, top: 40, width: 640, height: 400, rollDeg: 12 }],
  ])('carries on when the phone is %s in the middle of a rep', async (_name, view) => {
    const { outcomes } = await countRoutine(THREE_REPS, (timeMs) =>
      timeMs < 3300 ? undefined : view,
    );
    expect(outcomes).toEqual(repeatCounted(3));
  });
});

describe('with a second person', () => {
  const WALK = [createWalk(-150, 800, 5000)];
  const drawAthlete = (timeMs) => drawFigure(getPostureAt(THREE_REPS, timeMs));
  const drawWalker = (timeMs, offsetY) =>
    `<g transform="translate(0,${offsetY})">${drawFigure(getPostureAt(WALK, timeMs), BYSTANDER_SHIRT)}</g>`;
  const KNEELING_BYSTANDER = `<g transform="translate(620,0) scale(-1,1)">${drawFigure(KNEELING, BYSTANDER_SHIRT)}</g>`;

  /** Returns how far the shoulder or the hip is from the athlete's, in the scene's units. */
  function getSkeletonError({ keypoints, frameWidth, timestampMs }) {
    const expected = getJoints(getPostureAt(THREE_REPS, timestampMs));
    const scale = WIDE_VIEW.width / frameWidth;
    const errors = ['Shoulder', 'Hip'].map((name) => {
      const { x, y } = getJoint(keypoints, name);
      const actual = { x: WIDE_VIEW.left + x * scale, y: WIDE_VIEW.top + y * scale };
      return getDistance(actual, expected[name.toLowerCase()]);
    });
    return Math.max(...errors);
  }

  test.each([
    ['walks past', (timeMs) => drawWalker(timeMs, -25)],
    ['kneels at the feet', () => KNEELING_BYSTANDER],
  ])(
    'the skeleton and the count stay on the athlete when someone %s',
    async (_name, drawBystander) => {
      const { outcomes, readings } = await countDrawnFootage(
        getRoutineDurationMs(THREE_REPS),
        (timeMs) => drawScene(drawBystander(timeMs) + drawAthlete(timeMs), WIDE_VIEW),
      );
      const { hip, shoulder } = getJoints(LYING_POSTURE);
      const errors = readings.map(({ pose }) => getSkeletonError(pose));
      // A bystander's shoulder or hip is always more than a torso length from the athlete's.
      expect(Math.max(...errors)).toBeLessThan(0.75 * getDistance(hip, shoulder));
      expect(outcomes).toEqual(repeatCounted(3));
    },
  );

  test('the count stays right when someone walks between the phone and the athlete', async () => {
    const { outcomes } = await countDrawnFootage(getRoutineDurationMs(THREE_REPS), (timeMs) =>
      drawScene(drawAthlete(timeMs) + drawWalker(timeMs, 40), WIDE_VIEW),
    );
    expect(outcomes).toEqual(repeatCounted(3));
  });
});

describe('a view that cannot be counted', () => {
  const LYING_FIGURE = drawFigure(LYING_POSTURE);

  test.each([
    ['an empty room', 'noPerson', drawScene()],
    ['a head-on view', 'notSideOn', drawScene(HEAD_ON_FIGURE)],
    [
      'hips out of frame',
      'tooClose',
      drawScene(drawFigure(SITTING), { left: 190, top: 70, width: 300, height: 195 }),
    ],
    [
      'knees out of frame',
      'tooClose',
      drawScene(LYING_FIGURE, { left: 20, top: 140, width: 345, height: 230 }),
    ],
    [
      'darkness',
      'tooDark',
      drawScene(`${LYING_FIGURE}<rect width="100%" height="100%" opacity="0.99"/>`),
    ],
  ])('%s is reported as %s within 3 s and adds no attempt', async (_name, expectedIssue, svg) => {
    const result = await countDrawnFootage(3000, () => svg);
    expect(result).toMatchObject({ issues: [expectedIssue], attempts: [] });
  });
});
