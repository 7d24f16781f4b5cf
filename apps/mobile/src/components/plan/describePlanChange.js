import isEqual from 'lodash/isEqual';

import { countMissedSets } from '../../domain/plan/adaptation';
import { getNextSession } from '../../domain/plan/plan';
import { getTargetCaps } from '../../domain/plan/targets';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { getWorkoutName, isMaxTest } from '../../domain/workouts/workout';
import { formatCount } from '../../utils/format';

const listPendingWorkouts = (plan) =>
  plan.sessions.filter((session) => session.status === 'pending' && !isMaxTest(session));

const hasChangedTargets = ({ plan, nextPlan }) =>
  listPendingWorkouts(nextPlan).some(
    ({ type }) => !isEqual(plan.targets[type], nextPlan.targets[type]),
  );

function hasCappedTarget(plan) {
  const caps = getTargetCaps(plan);
  return listPendingWorkouts(plan).some(({ type }) =>
    plan.targets[type].some((value, index) => value === caps[type][index]),
  );
}

/** Returns the first pending workout whose rounded targets changed, or undefined. */
function findComparison({ plan, nextPlan }) {
  return listPendingWorkouts(nextPlan)
    .map((session) => ({
      label: `Day ${session.dayIndex + 1} · ${getWorkoutName(session)}`,
      before: describeWorkout(plan.sessions[session.dayIndex]).setsText,
      after: describeWorkout(session).setsText,
    }))
    .find(({ before, after }) => before !== after);
}

function formatReason({ outcome, session }) {
  if (outcome === 'raised') return 'You hit every target.';
  if (!session.completed) return 'You ended this workout early.';
  return `You fell short in ${formatCount(countMissedSets(session), 'set')}.`;
}

function describeRise(change) {
  const capDetail =
    change.plan.week === 1
      ? 'Week 1 keeps each set to about 60% of your test.'
      : 'A set stops rising once it nears your test pace.';
  if (!hasChangedTargets(change)) return { title: 'Targets are at their peak', detail: capDetail };

  const rise = { title: 'Targets go up 10%', comparison: findComparison(change) };
  if (hasCappedTarget(change.nextPlan)) return { ...rise, detail: capDetail };
  if (!rise.comparison) return { ...rise, detail: 'The rise is less than a rep, but it adds up.' };
  return { ...rise, detail: 'You’re ready for a little more.' };
}

const describeMiss = () => ({
  title: 'Targets stay the same',
  detail: 'If you miss the next one too, targets ease by 10%.',
});

function describeLowering(change) {
  if (!hasChangedTargets(change)) {
    return { title: 'Targets stay the same', detail: 'A set can’t go below 1 rep. Keep at it.' };
  }
  return {
    title: 'Targets ease by 10%',
    detail: 'That’s two misses in a row, so the plan backs off.',
    comparison: findComparison(change),
  };
}

const describeUpcomingTest = () => ({
  title: 'Your test is next',
  detail: 'The 60-second test sets next week’s targets.',
});

const DESCRIBERS_BY_OUTCOME = {
  raised: describeRise,
  missed: describeMiss,
  lowered: describeLowering,
};

function describeTestChange({ outcome, plan, nextPlan }) {
  const before = formatCount(plan.baselineMaxReps, 'rep');
  const after = formatCount(nextPlan.baselineMaxReps, 'rep');
  if (outcome === 'testIncomplete') {
    return {
      title: 'The test is still to do',
      message: `You stopped before the minute was up, so your baseline stays at ${before}.`,
    };
  }
  return {
    title: `Week ${plan.week} complete`,
    message: `Week ${nextPlan.week} starts afresh from this test of ${after}.`,
    comparison: before === after ? undefined : { label: 'Baseline', before, after },
  };
}

/**
 * Takes `{ outcome, plan, nextPlan, session }` and returns `{ title, message, comparison }`. The optional
 * comparison is `{ label, before, after }`.
 */
export function describePlanChange(change) {
  if (isMaxTest(change.session)) return describeTestChange(change);
  const describeOutcome = isMaxTest(getNextSession(change.nextPlan))
    ? describeUpcomingTest
    : DESCRIBERS_BY_OUTCOME[change.outcome];
  const { title, detail, comparison } = describeOutcome(change);
  return { title, message: `${formatReason(change)} ${detail}`, comparison };
}
