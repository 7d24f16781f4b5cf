import { METRICS } from '@upcurl/functions/shared/leaderboard';
import { PERIODS } from '@upcurl/functions/shared/periods';
import { countrySchema, levelSchema } from '@upcurl/functions/shared/profile';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

export const BOARD_PAGE_SIZE = 25;
// Counting the entries above one costs a read for each 1,000, so the count stops here.
export const MAX_EXACT_RANK = 10_000;

export const METRIC_NAMES = { maxReps: 'Max in 60 s', totalReps: 'Total reps' };
export const PERIOD_NAMES = { week: 'This week', month: 'This month', all: 'All time' };

/** Filters come from a URL, so a missing or invalid one falls back to its default. */
export const boardFiltersSchema = z.object({
  metric: z.enum(METRICS).catch('maxReps'),
  period: z.enum(PERIODS).catch('week'),
  country: countrySchema.nullable().catch(null),
  level: levelSchema.nullable().catch(null),
});

/** The period key matters for cached entries, which can outlast a reset. */
export function isEntryOnBoard(entry, { periodKey, country, level }) {
  return (
    entry.periodKey === periodKey &&
    (!country || entry.country === country) &&
    (!level || entry.level === level)
  );
}

/** Returns the entries that are on `board`, best first. Equal values share a rank: 1, 2, 2, 4. */
export function rankEntries(entries, board) {
  const boardEntries = entries.filter((entry) => isEntryOnBoard(entry, board));
  const ranksByValue = new Map();
  return orderBy(boardEntries, 'value', 'desc').map((entry, index) => {
    if (!ranksByValue.has(entry.value)) ranksByValue.set(entry.value, index + 1);
    return { ...entry, rank: ranksByValue.get(entry.value) };
  });
}
