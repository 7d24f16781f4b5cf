import capitalize from 'lodash/capitalize';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import {
  AGE_GROUPS,
  EMPTY_NORM_GROUP,
  formatAgeGroup,
  isNormGroupComplete,
  rateMaxReps,
  SEXES,
} from '../../domain/plan/norms';
import { Button, Card, Column, ListRow, PillGroup, Section, Sheet, Text } from '../ui';
import { BAND_NAMES, NormRating } from './NormRating';

const TITLE = 'See how you compare';
const SEX_OPTIONS = SEXES.map((value) => ({ value, label: capitalize(value) }));
const AGE_OPTIONS = AGE_GROUPS.map((value) => ({ value, label: formatAgeGroup(value) }));

/** Asks for the optional `normGroup`, `{ ageGroup, sex }`, and rates `maxReps` once both are chosen. */
export function NormComparison({ maxReps, normGroup, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isRated = isNormGroupComplete(normGroup);

  const handleClose = () => setIsSheetVisible(false);

  function handleDecline() {
    onChange(EMPTY_NORM_GROUP);
    handleClose();
  }

  return (
    <Card variant="list">
      <ListRow
        icon={Gauge}
        title={TITLE}
        subtitle={
          isRated ? BAND_NAMES[rateMaxReps(maxReps, normGroup).band] : 'Optional, by age and sex'
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={TITLE} isVisible={isSheetVisible} onClose={handleClose}>
        <Text color="$textSecondary">
          Your answers stay on this phone. The norms cover adults only.
        </Text>
        <Section title="Sex">
          <PillGroup
            label="Sex"
            options={SEX_OPTIONS}
            value={normGroup.sex}
            onChange={(sex) => onChange({ ...normGroup, sex })}
          />
        </Section>
        <Section title="Age">
          <PillGroup
            label="Age"
            options={AGE_OPTIONS}
            minPillWidth="30%"
            value={normGroup.ageGroup}
            onChange={(ageGroup) => onChange({ ...normGroup, ageGroup })}
          />
        </Section>
        {isRated && <NormRating maxReps={maxReps} normGroup={normGroup} />}
        <Column gap="$sm">
          {isRated && <Button label="Done" onPress={handleClose} />}
          <Button label="I’d rather not say" variant="plain" isCompact onPress={handleDecline} />
        </Column>
      </Sheet>
    </Card>
  );
}
