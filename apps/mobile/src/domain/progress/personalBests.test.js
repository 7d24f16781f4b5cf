import { describe, expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { findBestMaxTest, getPersonalBests, listNewBests } from './personalBests';

const findBest = (sessions, kind) => getPersonalBests(sessions).find((best) => best.kind === kind);

describe('getPersonalBests', () => {
  const sessions = [
    buildSession({ id: 'test', day: '2027-01-01', type: 'maxtest', totalReps: 35 }),
    buildSession({ id: 'fast', day: '2027-01-02', totalReps: 10, bestPaceRpm: 44 }),
    buildSession({ id: 'long', day: '2027-01-03', totalReps: 80, maxSetReps: 25 }),
    buildSession({ id: 'noon', day: '2027-01-05', totalReps: 50 }),
    buildSession({
      id: 'evening',
      day: '2027-01-05',
      totalReps: 40,
      startedAt: Date.parse('2027-01-05T20:00:00'),
    }),
  ];

  test.each([
    ['maxTest', '35 reps', 'test'],
    ['set', '50 reps', 'noon'],
    ['workout', '80 reps', 'long'],
    ['day', '90 reps', 'evening'],
    ['pace', '44 reps/min', 'fast'],
    ['streak', '3 days', 'long'],
  ])('the %s best is %s, in session "%s"', (kind, valueText, id) => {
    expect(findBest(sessions, kind)).toMatchObject({ valueText, session: { id } });
  });

  test('no sessions give no bests', () => {
    expect(getPersonalBests([])).toEqual([]);
  });

  test('the earliest session keeps a tie', () => {
    const tiedSessions = ['2027-01-05', '2027-01-01'].map((day) => buildSession({ day }));
    const days = getPersonalBests(tiedSessions).map(({ session }) => session.day);
    expect(new Set(days)).toEqual(new Set(['2027-01-01']));
  });

  test('an assessment sets no workout, day or streak best', () => {
    const bests = getPersonalBests([buildSession({ type: 'assessment' })]);
    expect(bests.map(({ kind }) => kind)).toEqual(['maxTest', 'set', 'pace']);
  });

  test('a tapped session sets no pace best', () => {
    expect(findBest([buildSession({ verified: false })], 'pace')).toBeUndefined();
  });
});

describe('listNewBests', () => {
  const earlierSession = buildSession({ day: '2027-01-01', totalReps: 20 });
  const session = buildSession({ day: '2027-01-08', totalReps: 30, maxSetReps: 20 });

  test('lists the raised bests and not the equalled ones', () => {
    expect(listNewBests([earlierSession], session)).toMatchObject([
      { kind: 'workout', value: 30, previousValue: 20 },
      { kind: 'day', value: 30, previousValue: 20 },
    ]);
  });

  test('is the same once the session is saved', () => {
    expect(listNewBests([session, earlierSession], session)).toEqual(
      listNewBests([earlierSession], session),
    );
  });

  test('is empty for a first session', () => {
    expect(listNewBests([], session)).toEqual([]);
  });
});

test('findBestMaxTest ignores a paused test', () => {
  const assessment = buildSession({ type: 'assessment', totalReps: 20 });
  const pausedTest = buildSession({ type: 'maxtest', totalReps: 60, wasPaused: true });
  expect(findBestMaxTest([pausedTest, assessment])).toBe(assessment);
});
