import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { describeWorkout } from '../workouts/describeWorkout';
import { createWorkout } from '../workouts/workout';
import { WORKOUTS_PER_WEEK } from './planSchema';
import { buildBlocks, createTargets, scaleTargets } from './targets';

// Week 1 has no Tabata: 40% of a 60-second maximum does not fit in 20 seconds.
const FIRST_WEEK_TYPES = [
  'descending',
  'emom',
  'descending',
  'emom',
  'descending',
  'emom',
  'maxtest',
];
// Targets peak on day 6, so that day is untimed.
const LATER_WEEK_TYPES = [
  'descending',
  'emom',
  'tabata',
  'descending',
  'emom',
  'descending',
  'maxtest',
];

const VOLUME_STEP_FACTOR = 1.01;

const getWeekTypes = (week) => (week === 1 ? FIRST_WEEK_TYPES : LATER_WEEK_TYPES);

const sumWeekReps = (plan) =>
  sumBy(
    getWeekTypes(plan.week),
    (type) => describeWorkout({ blocks: buildBlocks(type, plan) }).totalTargetReps,
  );

function scheduleWeek(plan) {
  const sessions = getWeekTypes(plan.week).map((type, dayIndex) => ({
    id: `${plan.id}-${plan.week}-${dayIndex}`,
    planId: plan.id,
    dayIndex,
    type,
    blocks: buildBlocks(type, plan),
    status: 'pending',
    result: null,
  }));
  return {
    ...plan,
    sessions,
    day: 1,
    nextSessionId: sessions[0].id,
    initialWeekReps: sumWeekReps(plan),
  };
}

function rebuildPendingSessions(plan) {
  const sessions = plan.sessions.map((session) =>
    session.status === 'pending'
      ? { ...session, blocks: buildBlocks(session.type, plan) }
      : session,
  );
  return { ...plan, sessions };
}

/** Raises the targets until the week holds `minWeekReps`, or every target is at its cap. */
function raiseWeekVolume(plan, minWeekReps) {
  if (sumWeekReps(plan) >= minWeekReps) return plan;
  const targets = scaleTargets(plan.targets, VOLUME_STEP_FACTOR, plan);
  return isEqual(targets, plan.targets) ? plan : raiseWeekVolume({ ...plan, targets }, minWeekReps);
}

const resetTargets = (plan) => ({ ...plan, targets: createTargets(plan), consecutiveMisses: 0 });

/** Sets targets afresh. At the same level, a result that is no worse keeps the week's initial volume. */
function applyTestResult(plan, changes) {
  const nextPlan = resetTargets({ ...plan, ...changes });
  const keepsVolume =
    nextPlan.level === plan.level && nextPlan.baselineMaxReps >= plan.baselineMaxReps;
  return keepsVolume ? raiseWeekVolume(nextPlan, plan.initialWeekReps) : nextPlan;
}

export const createPlan = ({ id, baselineMaxReps, level }) =>
  scheduleWeek(resetTargets({ id, baselineMaxReps, level, week: 1 }));

export const getNextSession = (plan) => plan.sessions[plan.day - 1];

export function getNextWorkout(plan) {
  const { id, type, blocks } = getNextSession(plan);
  return { ...createWorkout(type, blocks), workoutRefId: id };
}

export const scalePlan = (plan, factor) =>
  rebuildPendingSessions({ ...plan, targets: scaleTargets(plan.targets, factor, plan) });

/** Closes the next session with `status` and `result`. After the last one, the targets carry over. */
export function advancePlan(plan, { status, result }) {
  if (plan.day === WORKOUTS_PER_WEEK) return scheduleWeek({ ...plan, week: plan.week + 1 });
  const sessions = plan.sessions.map((session) =>
    session.id === plan.nextSessionId ? { ...session, status, result } : session,
  );
  return { ...plan, sessions, day: plan.day + 1, nextSessionId: sessions[plan.day].id };
}

/** Does nothing unless `plannedSessionId` is next, so a repeated request skips one session. */
export function skipSession(plan, plannedSessionId) {
  if (plannedSessionId !== plan.nextSessionId) return plan;
  return advancePlan(plan, { status: 'skipped', result: null });
}

export const startWeekFromTest = (plan, baselineMaxReps) =>
  scheduleWeek(applyTestResult(plan, { baselineMaxReps, week: plan.week + 1 }));

/** Resizes the pending sessions, and keeps the week and day. */
export function reassessPlan(plan, { baselineMaxReps, level }) {
  const nextPlan = applyTestResult(plan, { baselineMaxReps, level });
  return rebuildPendingSessions({ ...nextPlan, initialWeekReps: sumWeekReps(nextPlan) });
}

/** Returns the newest session of `day` that advanced the plan, or undefined. */
export function findCompletedPlanSession(plan, summaries, day) {
  return summaries.find(
    (summary) =>
      summary.day === day &&
      summary.workoutRefId?.startsWith(plan.id) &&
      summary.workoutRefId !== plan.nextSessionId,
  );
}
