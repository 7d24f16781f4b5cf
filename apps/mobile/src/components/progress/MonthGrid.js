import { DAYS_PER_WEEK } from '../../domain/progress/calendarDay';
import { Column, Row, Text } from '../ui';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
// Rounded down, so that rounding in layout never wraps the seventh cell.
const CELL_WIDTH_PERCENT = Math.floor(10_000 / DAYS_PER_WEEK) / 100;
const CELL_WIDTH = `${CELL_WIDTH_PERCENT}%`;
const MARK_SIZE = 30;

function DayCell({ calendarDay: { day, dayOfMonth, isActive }, today }) {
  return (
    <Column width={CELL_WIDTH} alignItems="center">
      <Column
        width={MARK_SIZE}
        height={MARK_SIZE}
        alignItems="center"
        justifyContent="center"
        borderWidth={2}
        borderRadius="$round"
        borderColor={day === today ? '$flame' : 'transparent'}
        backgroundColor={isActive ? '$fillStrong' : 'transparent'}
      >
        <Text
          variant="caption"
          color={isActive ? '$textInverse' : '$textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth}
        </Text>
      </Column>
    </Column>
  );
}

export function MonthGrid({ month: { days }, today }) {
  return (
    <Row flexWrap="wrap" rowGap="$sm">
      {WEEKDAY_INITIALS.map((initial, column) => (
        <Text key={column} variant="label" width={CELL_WIDTH} textAlign="center">
          {initial}
        </Text>
      ))}
      <Column width={`${days[0].column * CELL_WIDTH_PERCENT}%`} />
      {days.map((calendarDay) => (
        <DayCell key={calendarDay.dayOfMonth} calendarDay={calendarDay} today={today} />
      ))}
    </Row>
  );
}
