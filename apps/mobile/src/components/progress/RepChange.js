import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { colors } from '../../config/theme';
import { formatNumber } from '../../utils/format';
import { Row, Text } from '../ui';

function getTrend(percent) {
  const amount = `${formatNumber(Math.abs(percent))}%`;
  if (percent > 0) return { Icon: TrendingUp, text: `${amount} more than`, color: colors.success };
  if (percent < 0) return { Icon: TrendingDown, text: `${amount} fewer than` };
  return { Icon: MoveRight, text: 'Level with' };
}

export function RepChange({ change: { percent, isPartial }, unit }) {
  const { Icon, text, color = colors.textSecondary } = getTrend(percent);
  return (
    <Row gap="$sm">
      <Icon size={16} color={color} />
      <Text variant="caption" color={color} flex={1}>
        {text} {isPartial ? `this time last ${unit}` : `the ${unit} before`}
      </Text>
    </Row>
  );
}
