import sumBy from 'lodash/sumBy';

import { getPlanChange } from '../../apps/mobile/src/domain/plan/adaptation';
import { createPlan, getNextWorkout, skipSession } from '../../apps/mobile/src/domain/plan/plan';
import { selectWorkBlocks } from '../../apps/mobile/src/domain/workouts/describeWorkout';
import { buildSession } from './buildSession';

const PLAN_ID = '6f1c2d34-5b6a-4c7d-8e9f-0a1b2c3d4e5f';

export const skipNextSession = (plan) => skipSession(plan, plan.nextSessionId);

/** Builds a plan, and skips its sessions up to `week` and `day`. */
export function buildPlan({
  baselineMaxReps = 25,
  level = 'intermediate',
  week = 1,
  day = 1,
} = {}) {
  let plan = createPlan({ id: PLAN_ID, baselineMaxReps, level });
  while (plan.week < week || plan.day < day) plan = skipNextSession(plan);
  return plan;
}

/** Builds the session of the plan's next workout. Its first set is `shortfall` reps below target. */
export function buildPlanSession(plan, { shortfall = 0, ...overrides } = {}) {
  const { type, workoutRefId, blocks } = getNextWorkout(plan);
  const sets = selectWorkBlocks(blocks).map(({ targetReps = null }, index) => ({
    reps: (targetReps ?? plan.baselineMaxReps) - (index === 0 ? shortfall : 0),
    targetReps,
    durationSec: 20,
  }));
  const totalReps = sumBy(sets, 'reps');
  return buildSession({ type, workoutRefId, sets, totalReps, ...overrides });
}

/** Returns the plan after its next workout. `options` are those of `buildPlanSession`. */
export const completeNextSession = (plan, options) =>
  getPlanChange(plan, buildPlanSession(plan, options)).nextPlan;
