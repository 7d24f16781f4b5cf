import partition from 'lodash/partition';
import { Path, Svg } from 'react-native-svg';

import { colors } from '../../config/theme';
import { DAYS_PER_WEEK, formatDayAs } from '../../domain/progress/calendarDay';
import { Column, Text } from '../ui';

const MAX_ROW_COUNT = 6;
const VIEW_BOX = `0 0 ${DAYS_PER_WEEK} ${MAX_ROW_COUNT}`;
const SQUARE_PATH = 'h.76v.76h-.76z';

// One path for many days, because a year of separate shapes is 365 native views.
const toPath = (days) => days.map(({ row, column }) => `M${column} ${row}${SQUARE_PATH}`).join('');

/** A month as a small grid without numbers. */
export function MonthThumbnail({ month }) {
  const [activeDays, restDays] = partition(month.days, 'isActive');
  return (
    <Column width="22%" gap="$xs">
      <Text variant="caption">{formatDayAs(month.firstDay, 'MMM')}</Text>
      <Column aspectRatio={DAYS_PER_WEEK / MAX_ROW_COUNT}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <Path d={toPath(restDays)} fill={colors.fill} />
          <Path d={toPath(activeDays)} fill={colors.fillStrong} />
        </Svg>
      </Column>
    </Column>
  );
}
