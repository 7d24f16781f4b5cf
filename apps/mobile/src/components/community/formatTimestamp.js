import { format } from 'date-fns/format';

import { toDay } from '../../domain/progress/calendarDay';
import { formatDay } from '../../utils/format';

/** "14:05" for today, otherwise "Yesterday, 14:05" or "Mon 4 Jan, 14:05". */
export function formatTimestamp(timeMs, today) {
  const day = toDay(timeMs);
  const time = format(timeMs, 'HH:mm');
  return day === today ? time : `${formatDay(day, today)}, ${time}`;
}
