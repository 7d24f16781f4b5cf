import times from 'lodash/times';
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { createProfile, DEFAULT_SETTINGS } from '../profile/profile';
import {
  getImportChanges,
  hasPlanConflict,
  isBackupPlanAhead,
  MAX_SESSIONS_PER_MONTH,
  MAX_STORED_CUSTOM_WORKOUTS,
} from './mergeRules';

const buildData = ({ profile, ...records } = {}) => ({
  profile: { ...createProfile({ id: randomUUID(), country: 'US', createdAt: 1 }), ...profile },
  settings: DEFAULT_SETTINGS,
  plan: null,
  assessment: null,
  customWorkouts: [],
  sessions: [],
  ...records,
});

const buildPlanData = (id, week, day, testStartedAt = 1) =>
  buildData({ plan: { id, week, day }, assessment: { testStartedAt, ageGroup: null, sex: null } });

const getChanges = (local, backup, usesBackupPlan = false) =>
  getImportChanges(buildData(local), buildData(backup), { usesBackupPlan });

describe('the plan', () => {
  test.each([
    ['no plan', buildData(), buildPlanData('a', 1, 1)],
    ['a plan that was never begun', buildPlanData('b', 1, 1, 9), buildPlanData('a', 30, 2)],
    ['an earlier state of the same plan', buildPlanData('a', 3, 7), buildPlanData('a', 4, 1)],
    ['the same plan before a retake', buildPlanData('a', 3, 2, 1), buildPlanData('a', 3, 2, 9)],
  ])('of the backup replaces %s', (_description, local, backup) => {
    expect(hasPlanConflict(local, backup)).toBe(false);
    expect(isBackupPlanAhead(local, backup)).toBe(true);
  });

  test.each([
    ['no plan', buildData()],
    ['an earlier state of the same plan', buildPlanData('a', 3, 7)],
    ['the same state', buildPlanData('a', 4, 1)],
    ['a plan that was never begun', buildPlanData('b', 1, 1, 9)],
  ])('of the device stays when the backup has %s', (_description, backup) => {
    const local = buildPlanData('a', 4, 1);
    expect(hasPlanConflict(local, backup)).toBe(false);
    expect(isBackupPlanAhead(local, backup)).toBe(false);
  });

  test('is in conflict when both sides have begun different plans', () => {
    expect(hasPlanConflict(buildPlanData('a', 1, 2), buildPlanData('b', 30, 1))).toBe(true);
  });
});

describe('the profile and settings', () => {
  const backup = {
    profile: { displayName: 'Marta', country: 'BR', level: 'advanced' },
    settings: { isVoiceEnabled: false },
  };

  test('are restored on a device that has only an assessment', () => {
    const local = { sessions: [buildSession({ type: 'assessment' })] };
    expect(getChanges(local, backup, true)).toMatchObject(backup);
  });

  test('stay on a device in use', () => {
    const local = { profile: { displayName: 'Marta S' }, sessions: [buildSession()] };
    const { profile, settings } = getChanges(local, backup);
    expect([profile, settings]).toEqual([{}, {}]);
  });

  test('gain only the social links whose platform is new', () => {
    const localLink = { platform: 'x', handle: 'current' };
    const addedLink = { platform: 'strava', handle: 'marta' };
    const { profile } = getChanges(
      { profile: { socialLinks: [localLink] } },
      { profile: { socialLinks: [{ platform: 'x', handle: 'former' }, addedLink] } },
    );
    expect(profile).toEqual({ socialLinks: [localLink, addedLink] });
  });
});

test('the assessment keeps its time and gains only the answers that it lacks', () => {
  const { assessment } = getChanges(
    { assessment: { testStartedAt: 9, ageGroup: 'local', sex: null } },
    { assessment: { testStartedAt: 1, ageGroup: 'backup', sex: 'backup' } },
  );
  expect(assessment).toEqual({ testStartedAt: 9, ageGroup: 'local', sex: 'backup' });
});

test('a custom workout is imported when it is new or was edited later', () => {
  const toWorkouts = (times) => Object.entries(times).map(([id, updatedAt]) => ({ id, updatedAt }));
  const { customWorkouts } = getChanges(
    { customWorkouts: toWorkouts({ older: 5, same: 5, newer: 5 }) },
    { customWorkouts: toWorkouts({ older: 4, same: 5, newer: 6, added: 1 }) },
  );
  expect(customWorkouts.map(({ id }) => id)).toEqual(['newer', 'added']);
});

test('a session id is imported once, even under different months', () => {
  const sessions = ['2026-10-01', '2026-11-01'].flatMap((day) => [
    buildSession({ id: 'known', day }),
    buildSession({ id: 'new', day }),
  ]);
  const changes = getChanges({ sessions: [buildSession({ id: 'known' })] }, { sessions });
  expect(changes.sessions).toMatchObject([{ id: 'new' }]);
});

test.each([
  ['sessions', MAX_SESSIONS_PER_MONTH, 'tooManySessions'],
  ['customWorkouts', MAX_STORED_CUSTOM_WORKOUTS, 'tooManyCustomWorkouts'],
])('merged %s past %i are refused', (field, limit, code) => {
  const [localItem, ...backupItems] = times(limit + 1, (index) => ({
    id: String(index),
    day: '2027-01-08',
  }));
  expect(() => getChanges({ [field]: [localItem] }, { [field]: backupItems })).toThrow(code);
});
