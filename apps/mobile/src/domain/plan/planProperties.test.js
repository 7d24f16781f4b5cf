import { LEVELS } from '@upcurl/functions/shared/profile';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { describe, expect, test } from 'vitest';

import {
  buildPlan,
  completeNextSession,
  skipNextSession,
} from '../../../../../tests/support/buildPlan';
import { describeWorkout, selectWorkBlocks } from '../workouts/describeWorkout';
import { getNextSession } from './plan';
import { planSchema } from './planSchema';
import { getTargetCaps } from './targets';

const DAYS_PER_YEAR = 365;
const YEAR_COUNT = 10;
const MIN_REP_SECONDS = 0.6;

const levelArbitrary = fc.constantFrom(...LEVELS);
const dayArbitrary = fc.record({
  action: fc.constantFrom('hit', 'hit', 'hit', 'miss', 'miss', 'skip'),
  testGain: fc.integer({ min: -3, max: 4 }),
});
const yearArbitrary = fc.record({
  level: levelArbitrary,
  days: fc.array(dayArbitrary, { minLength: DAYS_PER_YEAR, maxLength: DAYS_PER_YEAR }),
});

const isTestDay = (plan) => getNextSession(plan).type === 'maxtest';

const listTargetBlocks = (plan) =>
  plan.sessions.flatMap(({ type, blocks }) => (type === 'maxtest' ? [] : selectWorkBlocks(blocks)));

const sumPlannedReps = (plan) =>
  sumBy(plan.sessions, (session) => describeWorkout(session).totalTargetReps);

function simulateDay(plan, { action, testGain }) {
  if (action === 'skip') return skipNextSession(plan);
  if (isTestDay(plan)) {
    return completeNextSession(plan, { totalReps: Math.max(plan.baselineMaxReps + testGain, 0) });
  }
  return completeNextSession(plan, { shortfall: action === 'miss' ? 1 : 0 });
}

/** Returns one transition for each day. `weekStart` is the plan as that day's week began. */
function simulateYear(baselineMaxReps, { level, days }) {
  let plan = buildPlan({ baselineMaxReps, level });
  let weekStart = plan;
  return days.map((day, index) => {
    const before = plan;
    if (before.day === 1) weekStart = before;
    plan = simulateDay(before, day);
    return { index, action: day.action, weekStart, before, after: plan };
  });
}

describe.each([0, 3, 25, 80])('over a year from a baseline of %d', (baselineMaxReps) => {
  // Sampled once, because simulating the years costs far more than checking them.
  const allTransitions = fc
    .sample(yearArbitrary, YEAR_COUNT)
    .flatMap((year) => simulateYear(baselineMaxReps, year));

  /** Asserts that `filter` matches some transitions, and that `predicate` holds for each of them. */
  function assertEveryDay(predicate, filter = () => true) {
    const transitions = allTransitions.filter(filter);
    expect(transitions.length).toBeGreaterThan(0);
    expect(transitions.find((transition) => !predicate(transition))).toBeUndefined();
  }

  test('every target is a positive whole number', () => {
    assertEveryDay(({ after }) =>
      listTargetBlocks(after).every(
        ({ targetReps }) => Number.isInteger(targetReps) && targetReps > 0,
      ),
    );
  });

  test('every timed target fits its time', () => {
    assertEveryDay(({ after }) =>
      listTargetBlocks(after).every(
        ({ kind, targetReps, seconds }) =>
          kind !== 'time' || targetReps * MIN_REP_SECONDS <= seconds,
      ),
    );
  });

  test('between max tests a hit raises every target that is not at a cap', () => {
    assertEveryDay(
      ({ before, after }) =>
        Object.entries(getTargetCaps(before)).every(([type, caps]) =>
          before.targets[type].every((target, index) =>
            target === caps[index]
              ? after.targets[type][index] === target
              : after.targets[type][index] > target,
          ),
        ),
      ({ action, before }) => action === 'hit' && !isTestDay(before),
    );
  });

  test('a better test never gives less work than the last week began with', () => {
    assertEveryDay(
      ({ weekStart, after }) => sumPlannedReps(after) >= sumPlannedReps(weekStart),
      ({ before, after }) => after.baselineMaxReps > before.baselineMaxReps,
    );
  });

  test('exactly every 7th session is a max test', () => {
    assertEveryDay(({ index, before }) => isTestDay(before) === (index % 7 === 6));
  });

  test('the plan can always be stored', () => {
    assertEveryDay(({ after }) => planSchema.safeParse(after).success);
  });
});

test('every set of week 1 stays within 40–60% of the baseline through six hits', () => {
  // Below 4 that range may hold no whole number. Above 150, 40% does not fit in an EMOM round.
  const baselineArbitrary = fc.integer({ min: 4, max: 150 });
  fc.assert(
    fc.property(baselineArbitrary, levelArbitrary, (baselineMaxReps, level) => {
      let plan = buildPlan({ baselineMaxReps, level });
      while (!isTestDay(plan)) plan = completeNextSession(plan);

      const ratios = listTargetBlocks(plan).map(({ targetReps }) => targetReps / baselineMaxReps);
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.4);
      expect(Math.max(...ratios)).toBeLessThanOrEqual(0.6);
    }),
    { numRuns: 400 },
  );
});
