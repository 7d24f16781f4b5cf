import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { spacing } from '../../config/theme';
import { Column, Entrance, Heading, IconButton, ProgressBar, Row, Screen, Text } from '../ui';
import { StepEmblem } from './StepEmblem';

/** One onboarding question. `step` is `{ number, count, onBack }`. */
export function StepLayout({ step, icon, title, message, children, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <Row gap="$md" marginTop={-spacing.sm} marginLeft={-spacing.md}>
        <IconButton label="Back" icon={ChevronLeft} onPress={step.onBack} />
        <Column flex={1}>
          <ProgressBar label="Setup progress" progress={step.number / step.count} />
        </Column>
        <Text variant="label">
          Step {step.number} of {step.count}
        </Text>
      </Row>
      {icon && <StepEmblem icon={icon} />}
      <Entrance>
        <Column gap="$sm" marginBottom="$sm">
          <Heading level={1} variant="title">
            {title}
          </Heading>
          <Text color="$textSecondary">{message}</Text>
        </Column>
      </Entrance>
      {children}
    </Screen>
  );
}
