import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { formatPeriod } from '../../domain/progress/periodLabels';
import { Column, Heading, IconButton, PillGroup, Row } from '../ui';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
];

/** `selection` is the result of usePeriodSelection. */
export function PeriodPicker({ selection: { period, selectUnit, selectPrevious, selectNext } }) {
  const renderStepButton = (direction, icon, onPress) =>
    period.unit !== 'all' && (
      <IconButton
        label={`${direction} ${period.unit}`}
        icon={icon}
        disabled={!onPress}
        onPress={onPress}
      />
    );
  return (
    <Column gap="$sm">
      <PillGroup label="Period" options={UNIT_OPTIONS} value={period.unit} onChange={selectUnit} />
      <Row minHeight="$touchTarget">
        {renderStepButton('Previous', ChevronLeft, selectPrevious)}
        <Heading variant="strong" aria-live="polite" flex={1} textAlign="center">
          {formatPeriod(period)}
        </Heading>
        {renderStepButton('Next', ChevronRight, selectNext)}
      </Row>
    </Column>
  );
}
