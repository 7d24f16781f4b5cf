import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { colors } from '../../config/theme';
import { getPlanChange } from '../../domain/plan/adaptation';
import { usePlan } from '../../hooks/plan/usePlan';
import { Card, Column, Row, Section, Text } from '../ui';
import { describePlanChange } from './describePlanChange';

const OUTCOME_ICONS = {
  raised: TrendingUp,
  missed: Equal,
  lowered: TrendingDown,
  retested: Flag,
  testIncomplete: Timer,
};

/** Says what saving `session` changes in the plan, and why. Renders nothing for other sessions. */
export function PlanChangeCard({ session }) {
  const { data: plan } = usePlan();
  const change = getPlanChange(plan, session);
  if (!change) return null;

  const { title, message, comparison } = describePlanChange({ ...change, plan, session });
  const Icon = OUTCOME_ICONS[change.outcome];
  return (
    <Section title="Your plan">
      <Card role="group" aria-label="Plan change">
        <Row gap="$sm">
          <Icon size={20} color={change.outcome === 'raised' ? colors.success : colors.text} />
          <Text variant="strong" flex={1}>
            {title}
          </Text>
        </Row>
        <Text color="$textSecondary">{message}</Text>
        {comparison && (
          <Column gap="$xxs" padding="$md" borderRadius="$field" backgroundColor="$fillSubtle">
            <Text variant="label">{comparison.label}</Text>
            <Text variant="heading">{comparison.after}</Text>
            <Text variant="caption">Was {comparison.before}</Text>
          </Column>
        )}
      </Card>
    </Section>
  );
}
