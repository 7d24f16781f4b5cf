import { formatDayAs, getMonthKey } from './calendarDay';

const PERIOD_PATTERNS = { month: 'MMMM yyyy', year: 'yyyy' };
const BUCKET_PATTERNS = { day: 'EEE d MMM', month: 'MMM yyyy', year: 'yyyy' };
const AXIS_PATTERNS = {
  week: { day: 'EEE' },
  month: { day: 'd' },
  year: { month: 'MMMMM' },
  all: { month: 'MMM ’yy', year: 'yyyy' },
};

export function formatPeriod({ unit, firstDay, lastDay }) {
  if (unit === 'all') return 'All time';
  if (unit !== 'week') return formatDayAs(firstDay, PERIOD_PATTERNS[unit]);
  const startPattern = getMonthKey(firstDay) === getMonthKey(lastDay) ? 'd' : 'd MMM';
  return `${formatDayAs(firstDay, startPattern)} – ${formatDayAs(lastDay, 'd MMM yyyy')}`;
}

export const formatBucket = ({ unit, firstDay }) => formatDayAs(firstDay, BUCKET_PATTERNS[unit]);

export const formatAxisLabel = (bucket, period) =>
  formatDayAs(bucket.firstDay, AXIS_PATTERNS[period.unit][bucket.unit]);
