import { parse } from 'papaparse';
import { expect, test } from 'vitest';

import { buildSession } from '../../../../../tests/support/buildSession';
import { serializeWorkoutsCsv } from './workoutsCsv';

function getNameCell(name) {
  const csv = serializeWorkoutsCsv([buildSession({ type: 'custom', name })]);
  return parse(csv, { header: true }).data[0].Workout;
}

test('the file is a byte-order mark, a header and one row a session', () => {
  const session = buildSession({
    day: '2027-01-08',
    startedAt: Date.parse('2027-01-09T02:30:15Z'),
    avgPaceRpm: 27.6,
    romScore: null,
    verified: false,
  });
  expect(serializeWorkoutsCsv([session]).split('\r\n')).toEqual([
    '\uFEFFDate,Started (UTC),Workout,Type,Reps,Best set,Duration (s),Average pace (reps/min),Best pace (reps/min),Range of motion (%),Counted by camera,Completed',
    '2027-01-08,2027-01-09 02:30:15,Free count,Free count,20,20,40,28,30,,no,yes',
  ]);
});

test.each([
  'Abs, "hard"\nversion',
  'Bauch für Anfänger 💪',
  '100 a day',
  'March madness',
  'Marathon 2',
])('the name %j reads back unchanged', (name) => {
  expect(getNameCell(name)).toBe(name);
});

test.each([
  '=SUM(A1:A9)',
  '=1+1\nsecond line',
  ' =1+1',
  '+10 reps',
  '-5 each set',
  '@home',
  '20-15-10',
  '3/4',
  '007',
  '1e3',
  '50%',
  '6:30 am',
  'May 5',
  '5 March',
  'true',
])('the name %j is marked as text', (name) => {
  expect(getNameCell(name)).toBe(`'${name}`);
});
