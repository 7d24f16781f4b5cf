import isEqual from 'lodash/isEqual';

import { countMissedSets } from '../../domain/plan/adaptation';
import { getNextSession } from '../../domain/plan/plan';
import { buildBlocks, getTargetCaps } from '../../domain/plan/targets';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { WORKOUT_TYPE_NAMES } from '../../domain/workouts/workout';
import { formatCount } from '../../utils/format';

const formatTargets = (type, plan) => describeWorkout({ blocks: buildBlocks(type, plan) }).setsText;

/** Returns the next workout's type, or the finished one's if the next is a test, which has no targets. */
function getComparedType({ nextPlan, session }) {
  const { type } = getNextSession(nextPlan);
  return type === 'maxtest' ? session.type : type;
}

function compareTargets(change) {
  const type = getComparedType(change);
  const before = formatTargets(type, change.plan);
  const after = formatTargets(type, change.nextPlan);
  return before === after ? null : { label: WORKOUT_TYPE_NAMES[type], before, after };
}

const formatMissReason = (session) =>
  session.completed
    ? `You fell short in ${formatCount(countMissedSets(session), 'set')}.`
    : 'You ended this workout early.';

const formatCapReason = ({ week }) =>
  week === 1
    ? 'Week 1 keeps each set to about 60% of your test.'
    : 'Sets stop rising at what your test pace allows.';

function describeRise(change) {
  const { plan, nextPlan } = change;
  const type = getComparedType(change);
  const caps = getTargetCaps(plan)[type];
  const reason = 'You hit every target.';
  if (isEqual(plan.targets[type], caps)) {
    return {
      title: 'Targets at their peak',
      message: `${reason} ${formatCapReason(plan)} Your next test sets new ones.`,
    };
  }
  const title = 'Targets go up 10%';
  const comparison = compareTargets(change);
  if (nextPlan.targets[type].some((value, index) => value === caps[index])) {
    return { title, message: `${reason} ${formatCapReason(plan)}`, comparison };
  }
  const message = comparison ? reason : `${reason} That’s less than a rep for now, but it adds up.`;
  return { title, message, comparison };
}

const describeMiss = ({ session }) => ({
  title: 'Targets stay the same',
  message: `${formatMissReason(session)} If you miss the next one too, targets ease by 10%.`,
});

function describeLowering(change) {
  const reason = `${formatMissReason(change.session)} That’s two misses in a row`;
  if (isEqual(change.plan.targets, change.nextPlan.targets)) {
    return {
      title: 'Targets stay the same',
      message: `${reason}, but a set can’t go below 1 rep.`,
    };
  }
  return {
    title: 'Targets ease by 10%',
    message: `${reason}, so the plan backs off.`,
    comparison: compareTargets(change),
  };
}

function describeRetest({ plan, nextPlan }) {
  const before = formatCount(plan.baselineMaxReps, 'rep');
  const after = formatCount(nextPlan.baselineMaxReps, 'rep');
  return {
    title: `Week ${plan.week} complete`,
    message: `Week ${nextPlan.week} starts afresh from this test of ${after}.`,
    comparison: before === after ? null : { label: 'Baseline', before, after },
  };
}

const describeIncompleteTest = ({ plan }) => ({
  title: 'The test is still to do',
  message: `You stopped before the minute was up, so your baseline stays at ${formatCount(plan.baselineMaxReps, 'rep')}.`,
});

const DESCRIBERS_BY_OUTCOME = {
  raised: describeRise,
  missed: describeMiss,
  lowered: describeLowering,
  retested: describeRetest,
  testIncomplete: describeIncompleteTest,
};

/** Returns `{ title, message, comparison }`. The optional comparison is `{ label, before, after }`. */
export const describePlanChange = ({ outcome, plan, nextPlan, session }) =>
  DESCRIBERS_BY_OUTCOME[outcome]({ plan, nextPlan, session });
