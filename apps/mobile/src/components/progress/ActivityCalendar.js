import min from 'lodash/min';
import { useMemo } from 'react';
import { View } from 'react-native';

import { buildCalendarMonths } from '../../domain/progress/activityCalendar';
import { formatPeriod } from '../../domain/progress/periodLabels';
import { getPeriod } from '../../domain/progress/periods';
import { Card, Heading, Row, Text } from '../ui';
import { MonthGrid } from './MonthGrid';
import { MonthThumbnail } from './MonthThumbnail';

const CALENDAR_UNITS = { week: 'month', month: 'month', year: 'year', all: 'year' };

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

/** The active days of the month or year in which `period` ends. */
export function ActivityCalendar({ summaries, period, today }) {
  const unit = CALENDAR_UNITS[period.unit];
  const anchorDay = min([period.lastDay, today]);
  const calendarPeriod = useMemo(() => getPeriod(unit, anchorDay), [unit, anchorDay]);
  const months = useMemo(
    () => buildCalendarMonths(summaries, calendarPeriod),
    [summaries, calendarPeriod],
  );
  return (
    <Card>
      <Row justifyContent="space-between" flexWrap="wrap">
        <Heading variant="label">Calendar</Heading>
        <Text variant="caption">{formatPeriod(calendarPeriod)}</Text>
      </Row>
      <View accessible role="img" aria-label={describeMonths(months)}>
        {unit === 'month' ? (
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
