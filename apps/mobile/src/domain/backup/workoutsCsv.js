import words from 'lodash/words';
import { unparse } from 'papaparse';

import { getWorkoutName, WORKOUT_TYPE_NAMES } from '../workouts/workout';

// Without a byte-order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet evaluates a formula, and converts "20-15-10", "May 5" or "true", quoted or not.
const FORMULA_PATTERN = /^[\s=+\-@＝＋－＠]/;
const BOOLEAN_PATTERN = /^(true|false)$/i;
const NUMERIC_WORD_PATTERN =
  /^(e|[ap]m?|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)$/i;

const resemblesNumberOrDate = (text) =>
  /\d/.test(text) &&
  words(text.replace(/\d/g, ' ')).every((word) => NUMERIC_WORD_PATTERN.test(word));

function escapeText(text) {
  const isConverted =
    FORMULA_PATTERN.test(text) || BOOLEAN_PATTERN.test(text) || resemblesNumberOrDate(text);
  return isConverted ? `'${text}` : text;
}

const formatBoolean = (value) => (value ? 'yes' : 'no');

// Every number is whole, so that the file reads the same where the decimal mark is a comma.
const COLUMNS = {
  Date: ({ day }) => day,
  'Started (UTC)': ({ startedAt }) =>
    new Date(startedAt).toISOString().slice(0, 19).replace('T', ' '),
  Workout: (summary) => escapeText(getWorkoutName(summary)),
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

/** Returns one row a session. A name that a spreadsheet would convert gets a leading apostrophe. */
export function serializeWorkoutsCsv(summaries) {
  const cellGetters = Object.values(COLUMNS);
  const rows = summaries.map((summary) => cellGetters.map((getCell) => getCell(summary)));
  return BYTE_ORDER_MARK + unparse([Object.keys(COLUMNS), ...rows]);
}
