import Flame from 'lucide-react-native/icons/flame';

import { colors } from '../../config/theme';
import { useCurrentStreak } from '../../hooks/sessions/useCurrentStreak';
import { formatCount, formatNumber } from '../../utils/format';
import { Text, Touchable } from '../ui';

const SURFACE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$xs',
  paddingHorizontal: '$md',
};

export function StreakButton({ onPress }) {
  const streak = useCurrentStreak();
  if (streak === undefined) return null;
  return (
    <Touchable label={`Streak: ${formatCount(streak, 'day')}`} surface={SURFACE} onPress={onPress}>
      <Flame
        size={20}
        color={streak > 0 ? colors.flame : colors.textMuted}
        fill={streak > 0 ? colors.flame : 'none'}
      />
      <Text variant="strong">{formatNumber(streak)}</Text>
    </Touchable>
  );
}
