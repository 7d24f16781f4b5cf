// `local` and `backup` each hold `{ profile, settings, plan, assessment, customWorkouts, sessions }`.
import countBy from 'lodash/countBy';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';

import { WORKOUTS_PER_WEEK } from '../plan/planSchema';
import { DEFAULT_DISPLAY_NAME } from '../profile/profile';
import { getMonthKey } from '../progress/calendarDay';
import { selectTrainingSessions } from '../sessions/session';
import { BackupError } from './backupError';

// Each keeps the one record that holds them under 1 MB.
export const MAX_SESSIONS_PER_MONTH = 1200;
export const MAX_STORED_CUSTOM_WORKOUTS = 500;

const countClosedSessions = ({ week, day }) => (week - 1) * WORKOUTS_PER_WEEK + day - 1;

const getAssessmentTime = ({ assessment }) => assessment?.testStartedAt ?? 0;

const omitUnchanged = (changes, record) =>
  omitBy(changes, (value, field) => isEqual(value, record[field]));

/** Whether both sides have begun different plans. Only the user knows which one to keep. */
export function hasPlanConflict(local, backup) {
  const hasPlanProgress = ({ plan }) => plan !== null && countClosedSessions(plan) > 0;
  return hasPlanProgress(local) && hasPlanProgress(backup) && local.plan.id !== backup.plan.id;
}

/** Whether the backup's plan is further along, or as far along and assessed later. */
export function isBackupPlanAhead(local, backup) {
  if (!backup.plan || !local.plan) return backup.plan !== null;
  const closedCountDelta = countClosedSessions(backup.plan) - countClosedSessions(local.plan);
  return closedCountDelta === 0
    ? getAssessmentTime(backup) > getAssessmentTime(local)
    : closedCountDelta > 0;
}

function selectNewSessions(local, backup) {
  const newSessions = differenceBy(uniqBy(backup.sessions, 'id'), local.sessions, 'id');
  const monthCounts = countBy([...local.sessions, ...newSessions], ({ day }) => getMonthKey(day));
  if (Object.values(monthCounts).some((count) => count > MAX_SESSIONS_PER_MONTH)) {
    throw new BackupError('tooManySessions');
  }
  return newSessions;
}

function selectNewerCustomWorkouts(local, backup) {
  const mergedCount = unionBy(local.customWorkouts, backup.customWorkouts, 'id').length;
  if (mergedCount > MAX_STORED_CUSTOM_WORKOUTS) throw new BackupError('tooManyCustomWorkouts');
  const localTimes = new Map(local.customWorkouts.map(({ id, updatedAt }) => [id, updatedAt]));
  return uniqBy(backup.customWorkouts, 'id').filter(
    ({ id, updatedAt }) => updatedAt > (localTimes.get(id) ?? -Infinity),
  );
}

function mergeAssessments(local, backup) {
  if (!backup.assessment) return null;
  const assessment = {
    testStartedAt: Math.max(getAssessmentTime(local), getAssessmentTime(backup)),
    ageGroup: local.assessment?.ageGroup ?? backup.assessment.ageGroup,
    sex: local.assessment?.sex ?? backup.assessment.sex,
  };
  return isEqual(assessment, local.assessment) ? null : assessment;
}

/**
 * Returns what an import writes. `plan` and `assessment` are null when they do not change.
 * A name or link typed on this device always stays. Country and settings have no "unset" value, so the
 * backup's apply only on a device without workouts.
 */
export function getImportChanges(local, backup, { usesBackupPlan }) {
  const isUnusedDevice = selectTrainingSessions(local.sessions).length === 0;
  const { displayName, country, level, socialLinks, createdAt } = backup.profile;
  const profileChanges = {
    ...(local.profile.displayName === DEFAULT_DISPLAY_NAME && { displayName }),
    ...(isUnusedDevice && { country }),
    ...(usesBackupPlan && { level }),
    socialLinks: unionBy(local.profile.socialLinks, socialLinks, 'platform'),
    createdAt: Math.min(local.profile.createdAt, createdAt),
  };
  return {
    sessions: selectNewSessions(local, backup),
    customWorkouts: selectNewerCustomWorkouts(local, backup),
    plan: usesBackupPlan ? backup.plan : null,
    assessment: mergeAssessments(local, backup),
    profile: omitUnchanged(profileChanges, local.profile),
    settings: isUnusedDevice ? omitUnchanged(backup.settings, local.settings) : {},
  };
}
