import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { colors } from '../../../config/theme';
import { METRIC_NAMES, PERIOD_NAMES } from '../../../domain/community/boards';
import { getCountryName } from '../../../domain/profile/countries';
import { LEVEL_NAMES } from '../../../domain/profile/profile';
import { useBoardFilters } from '../../../hooks/community/useBoardFilters';
import { useProfile } from '../../../hooks/profile/useProfile';
import { CountryList } from '../../profile/CountryList';
import { ChoiceGroup, Column, PillGroup, Row, Sheet, Text, Touchable } from '../../ui';

const toOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const ALL_COUNTRIES = 'All countries';
const ALL_LEVELS = 'All levels';
const METRIC_OPTIONS = toOptions(METRIC_NAMES);
const PERIOD_OPTIONS = toOptions(PERIOD_NAMES);
const LEVEL_OPTIONS = [{ value: null, label: ALL_LEVELS }, ...toOptions(LEVEL_NAMES)];

const MENU_STYLE = { flexShrink: 1 };
const MENU_SURFACE = { flexDirection: 'row', alignItems: 'center', gap: '$xs' };

function MenuButton({ name, value, onPress }) {
  return (
    <Touchable
      label={`${name}: ${value}`}
      style={MENU_STYLE}
      surface={MENU_SURFACE}
      onPress={onPress}
    >
      <Text variant="caption" fontFamily="$semibold" color="$text" flexShrink={1} numberOfLines={1}>
        {value}
      </Text>
      <ChevronDown size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

export function BoardFilters() {
  const { filters, setFilter } = useBoardFilters();
  const ownCountry = useProfile().data?.country;
  const [openSheet, setOpenSheet] = useState(null);
  const { metric, period, country, level } = filters;
  const countryOptions = [
    { value: null, label: ALL_COUNTRIES },
    { value: ownCountry, label: 'My country' },
  ];

  const closeSheet = () => setOpenSheet(null);

  const changeFilter = (name) => (value) => {
    closeSheet();
    setFilter(name, value);
  };

  return (
    <Column>
      <Column gap="$sm">
        <PillGroup
          label="Metric"
          options={METRIC_OPTIONS}
          value={metric}
          onChange={changeFilter('metric')}
        />
        <PillGroup
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={changeFilter('period')}
        />
      </Column>
      <Row justifyContent="space-between" gap="$lg">
        <MenuButton
          name="Country"
          value={country ? getCountryName(country) : ALL_COUNTRIES}
          onPress={() => setOpenSheet('country')}
        />
        <MenuButton
          name="Level"
          value={LEVEL_NAMES[level] ?? ALL_LEVELS}
          onPress={() => setOpenSheet('level')}
        />
      </Row>
      <Sheet
        title="Country"
        scrolls={false}
        isVisible={openSheet === 'country'}
        onClose={closeSheet}
      >
        <PillGroup
          label="Region"
          options={countryOptions}
          value={country}
          onChange={changeFilter('country')}
        />
        <CountryList value={country} onChange={changeFilter('country')} />
      </Sheet>
      <Sheet title="Level" isVisible={openSheet === 'level'} onClose={closeSheet}>
        <ChoiceGroup
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={changeFilter('level')}
        />
      </Sheet>
    </Column>
  );
}
