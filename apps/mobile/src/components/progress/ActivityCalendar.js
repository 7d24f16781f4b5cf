import { useMemo } from 'react';
import { View } from 'react-native';

import { buildCalendarMonths } from '../../domain/progress/activityCalendar';
import { formatPeriod } from '../../domain/progress/periodLabels';
import { Card, Heading, Row, Text } from '../ui';
import { MonthGrid } from './MonthGrid';
import { MonthThumbnail } from './MonthThumbnail';

const listActiveDates = ({ days }) =>
  days.filter(({ isActive }) => isActive).map(({ dayOfMonth }) => dayOfMonth);

function describeMonths(months) {
  if (months.length === 1) {
    const activeDates = listActiveDates(months[0]).join(', ') || 'none';
    return `Active days in ${formatPeriod(months[0])}: ${activeDates}`;
  }
  const counts = months.map(
    (month) => `${listActiveDates(month).length} in ${formatPeriod(month)}`,
  );
  return `Active days: ${counts.join(', ')}`;
}

export function ActivityCalendar({ summaries, period, today }) {
  const months = useMemo(
    () => buildCalendarMonths(summaries, period, today),
    [summaries, period, today],
  );
  const isSingleMonth = months.length === 1;
  const periodText = formatPeriod(isSingleMonth ? months[0] : period);
  return (
    <Card>
      <Row justifyContent="space-between" flexWrap="wrap">
        <Heading variant="label">Calendar</Heading>
        <Text variant="caption">{period.unit === 'all' ? 'Last 12 months' : periodText}</Text>
      </Row>
      <View accessible role="img" aria-label={describeMonths(months)}>
        {isSingleMonth ? (
          <MonthGrid month={months[0]} today={today} />
        ) : (
          <Row flexWrap="wrap" justifyContent="space-between" rowGap="$sm">
            {months.map((month, index) => (
              <MonthThumbnail key={index} month={month} />
            ))}
          </Row>
        )}
      </View>
    </Card>
  );
}
