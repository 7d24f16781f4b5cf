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

const ALL_COUNTRIES = 'Worldwide';
const ALL_LEVELS = 'All levels';
const METRIC_OPTIONS = toOptions(METRIC_NAMES);
const PERIOD_OPTIONS = toOptions(PERIOD_NAMES);
const LEVEL_OPTIONS = [{ value: null, label: ALL_LEVELS }, ...toOptions(LEVEL_NAMES)];

const MENU_SURFACE = { flexDirection: 'row', alignItems: 'center', gap: '$xs' };

/** A button that opens a sheet. `children` is a function of the sheet's change handler. */
function FilterMenu({ name, valueLabel, scrolls, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Column flexShrink={1}>
      <Touchable
        label={`${name}: ${valueLabel}`}
        surface={MENU_SURFACE}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant="caption"
          fontFamily="$semibold"
          color="$text"
          flexShrink={1}
          numberOfLines={1}
        >
          {valueLabel}
        </Text>
        <ChevronDown size={16} color={colors.textSecondary} />
      </Touchable>
      <Sheet title={name} scrolls={scrolls} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {children(handleChange)}
      </Sheet>
    </Column>
  );
}

function CountryOptions({ value, onChange }) {
  const options = [
    { value: null, label: ALL_COUNTRIES },
    { value: useProfile().data?.country, label: 'My country' },
  ];
  return (
    <>
      <PillGroup label="Region" options={options} value={value} onChange={onChange} />
      <CountryList value={value} onChange={onChange} />
    </>
  );
}

export function BoardFilters() {
  const { filters, setFilter } = useBoardFilters();
  const { metric, period, country, level } = filters;
  return (
    <Column gap="$xs">
      <PillGroup
        label="Metric"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={(value) => setFilter('metric', value)}
      />
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm">
        <FilterMenu
          name="Period"
          valueLabel={PERIOD_NAMES[period]}
          onChange={(value) => setFilter('period', value)}
        >
          {(onChange) => (
            <ChoiceGroup
              label="Period"
              options={PERIOD_OPTIONS}
              value={period}
              onChange={onChange}
            />
          )}
        </FilterMenu>
        <FilterMenu
          name="Country"
          valueLabel={country ? getCountryName(country) : ALL_COUNTRIES}
          scrolls={false}
          onChange={(value) => setFilter('country', value)}
        >
          {(onChange) => <CountryOptions value={country} onChange={onChange} />}
        </FilterMenu>
        <FilterMenu
          name="Level"
          valueLabel={LEVEL_NAMES[level] ?? ALL_LEVELS}
          onChange={(value) => setFilter('level', value)}
        >
          {(onChange) => (
            <ChoiceGroup label="Level" options={LEVEL_OPTIONS} value={level} onChange={onChange} />
          )}
        </FilterMenu>
      </Row>
    </Column>
  );
}
