import Check from 'lucide-react-native/icons/check';

import { colors } from '../../config/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHOICE_SURFACE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  padding: '$lg',
  borderRadius: '$field',
};
const PILL_SURFACE = { alignItems: 'center', paddingHorizontal: '$md', borderRadius: '$round' };

function RadioOption({ isSelected, surface, ...touchableProps }) {
  const selectionSurface = {
    borderWidth: 1,
    borderColor: isSelected ? '$borderSelected' : '$borderStrong',
    backgroundColor: isSelected ? '$fillSelected' : 'transparent',
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      surface={{ ...surface, ...selectionSurface }}
      {...touchableProps}
    />
  );
}

/** One of several `options` (`{ value, label, description }`), as stacked cards. */
export function ChoiceGroup({ label, options, value, onChange }) {
  return (
    <Column role="radiogroup" aria-label={label} gap="$sm">
      {options.map((option) => (
        <RadioOption
          key={option.value}
          isSelected={option.value === value}
          surface={CHOICE_SURFACE}
          onPress={() => onChange(option.value)}
        >
          <Column flex={1} gap="$xxs">
            <Text variant="strong">{option.label}</Text>
            {option.description ? <Text variant="caption">{option.description}</Text> : null}
          </Column>
          {option.value === value && <Check size={20} color={colors.text} />}
        </RadioOption>
      ))}
    </Column>
  );
}

/** One of several `options` (`{ value, label }`), as a row of pills that wraps. */
export function PillGroup({ label, options, value, minPillWidth, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" gap="$sm">
      {options.map((option) => (
        <RadioOption
          key={option.value}
          isSelected={option.value === value}
          style={{ flexGrow: 1, minWidth: minPillWidth }}
          surface={PILL_SURFACE}
          onPress={() => onChange(option.value)}
        >
          <Text
            variant="caption"
            fontFamily="$semibold"
            color={option.value === value ? '$text' : '$textSecondary'}
          >
            {option.label}
          </Text>
        </RadioOption>
      ))}
    </Row>
  );
}
