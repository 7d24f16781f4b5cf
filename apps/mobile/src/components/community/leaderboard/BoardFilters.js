import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { colors } from '../../../config/theme';
import { PERIOD_NAMES } from '../../../domain/community/boards';
import { getCountryName } from '../../../domain/profile/countries';
import { LEVEL_NAMES } from '../../../domain/profile/profile';
import { useBoardFilters } from '../../../hooks/community/useBoardFilters';
import { Column, PillGroup, Row, Text, Touchable } from '../../ui';
import { ALL_COUNTRIES, ALL_LEVELS, METRIC_OPTIONS } from './filterOptions';

const MENU_STYLE = { maxWidth: '60%' };
const MENU_SURFACE = { flexDirection: 'row', alignItems: 'center', gap: '$xs' };

/** `onOpenSheet` receives the title of the sheet in FilterSheets to open. */
export function BoardFilters({ onOpenSheet }) {
  const { filters, setFilter } = useBoardFilters();
  const valuesByTitle = {
    Period: PERIOD_NAMES[filters.period],
    Country: filters.country ? getCountryName(filters.country) : ALL_COUNTRIES.label,
    Level: LEVEL_NAMES[filters.level] ?? ALL_LEVELS.label,
  };
  return (
    <Column gap="$xs">
      <PillGroup
        label="Metric"
        options={METRIC_OPTIONS}
        value={filters.metric}
        onChange={(metric) => setFilter('metric', metric)}
      />
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        {Object.entries(valuesByTitle).map(([title, value]) => (
          <Touchable
            key={title}
            label={`${title}: ${value}`}
            style={MENU_STYLE}
            surface={MENU_SURFACE}
            onPress={() => onOpenSheet(title)}
          >
            <Text
              variant="caption"
              fontFamily="$semibold"
              color="$text"
              flexShrink={1}
              numberOfLines={1}
            >
              {value}
            </Text>
            <Column flexShrink={0}>
              <ChevronDown size={16} color={colors.textSecondary} />
            </Column>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
