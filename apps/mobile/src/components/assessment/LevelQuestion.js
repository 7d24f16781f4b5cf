import { LEVELS } from '@upcurl/functions/shared/profile';

import { LEVEL_SETTINGS } from '../../domain/plan/targets';
import { LEVEL_NAMES } from '../../domain/profile/profile';
import { ChoiceGroup, Column, Heading } from '../ui';

const LEVEL_HINTS = {
  beginner: 'I’m new to this, or back after a break.',
  intermediate: 'I exercise most weeks.',
  advanced: 'I train hard several times a week.',
};

const LEVEL_OPTIONS = LEVELS.map((level) => {
  const { setCount, restSeconds } = LEVEL_SETTINGS[level];
  return {
    value: level,
    label: LEVEL_NAMES[level],
    description: `${LEVEL_HINTS[level]}\n${setCount} sets, ${restSeconds} s rest`,
  };
});

export function LevelQuestion({ value, onChange }) {
  return (
    <Column gap="$md" marginTop="$sm">
      <Heading>How would you rate yourself?</Heading>
      <ChoiceGroup label="Level" options={LEVEL_OPTIONS} value={value} onChange={onChange} />
    </Column>
  );
}
