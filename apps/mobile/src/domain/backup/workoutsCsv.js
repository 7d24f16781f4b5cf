import { unparse } from 'papaparse';

import { getWorkoutName, WORKOUT_TYPE_NAMES } from '../workouts/workout';

// Without a byte-order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a formula, and converts "20-15-10", "1e3", "May 5" or "true", quoted or not.
const NON_TEXT_PATTERNS = [
  /^[\s=+\-@＝＋－＠]/,
  /^[\d\s.,:/%$€£()+e-]*\d[\s.%$€£)]*([ap]m?)?$/,
  /^[\d\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\s.,/-]*\d[\d\s.,/-]*$/,
  /^\d+[\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*$/,
  /^(true|false)$/,
];
const NON_TEXT_PATTERN = new RegExp(NON_TEXT_PATTERNS.map(({ source }) => source).join('|'), 'i');

const formatBoolean = (value) => (value ? 'yes' : 'no');

// Every number is whole, so that the file reads the same where the decimal mark is a comma.
const COLUMNS = {
  Date: ({ day }) => day,
  'Started (UTC)': ({ startedAt }) =>
    new Date(startedAt).toISOString().slice(0, 19).replace('T', ' '),
  Workout: getWorkoutName,
  Type: ({ type }) => WORKOUT_TYPE_NAMES[type],
  Reps: ({ totalReps }) => totalReps,
  'Best set': ({ maxSetReps }) => maxSetReps,
  'Duration (s)': ({ durationSec }) => durationSec,
  'Average pace (reps/min)': ({ avgPaceRpm }) => Math.round(avgPaceRpm),
  'Best pace (reps/min)': ({ bestPaceRpm }) => Math.round(bestPaceRpm),
  'Range of motion (%)': ({ romScore }) => romScore,
  'Counted by camera': ({ verified }) => formatBoolean(verified),
  Completed: ({ completed }) => formatBoolean(completed),
};

/** Returns one row a session. Text that a spreadsheet would not keep as text gets a leading apostrophe. */
export function serializeWorkoutsCsv(summaries) {
  const cellGetters = Object.values(COLUMNS);
  const rows = summaries.map((summary) => cellGetters.map((getCell) => getCell(summary)));
  return (
    BYTE_ORDER_MARK + unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: NON_TEXT_PATTERN })
  );
}
