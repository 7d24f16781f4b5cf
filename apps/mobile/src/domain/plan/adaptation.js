import { advancePlan, scalePlan, startWeekFromTest } from './plan';

const RISE_FACTOR = 1.1;
const LOWERING_FACTOR = 0.9;
const MISSES_BEFORE_LOWERING = 2;

export const countMissedSets = (session) =>
  session.sets.filter(({ reps, targetReps }) => targetReps !== null && reps < targetReps).length;

function adaptToMaxTest(plan, { completed, totalReps }) {
  // An interrupted test is only a lower bound, so it cannot lower the baseline.
  if (!completed && totalReps < plan.baselineMaxReps) {
    return { outcome: 'testIncomplete', nextPlan: plan };
  }
  return { outcome: 'retested', nextPlan: startWeekFromTest(plan, totalReps) };
}

function adaptToWorkout(plan, session) {
  const isHit = session.completed && countMissedSets(session) === 0;
  const advancedPlan = advancePlan(
    { ...plan, consecutiveMisses: isHit ? 0 : plan.consecutiveMisses + 1 },
    { status: 'done', result: { totalReps: session.totalReps, isHit } },
  );
  if (isHit) return { outcome: 'raised', nextPlan: scalePlan(advancedPlan, RISE_FACTOR) };
  if (advancedPlan.consecutiveMisses < MISSES_BEFORE_LOWERING) {
    return { outcome: 'missed', nextPlan: advancedPlan };
  }
  return {
    outcome: 'lowered',
    nextPlan: scalePlan({ ...advancedPlan, consecutiveMisses: 0 }, LOWERING_FACTOR),
  };
}

/**
 * Returns `{ outcome, nextPlan }` for the plan's next session, and null for any other session, which
 * includes one that was applied already. `plan` may be null.
 */
export function getPlanChange(plan, session) {
  if (!plan || session.workoutRefId !== plan.nextSessionId) return null;
  return session.type === 'maxtest' ? adaptToMaxTest(plan, session) : adaptToWorkout(plan, session);
}
