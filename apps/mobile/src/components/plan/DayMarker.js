import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { colors } from '../../config/theme';
import { Column, Text } from '../ui';

/** A planned session's day number, or its status once it is done or skipped. */
export function DayMarker({ session: { status, dayIndex }, isNext }) {
  return (
    <Column
      aria-hidden
      minWidth={32}
      minHeight={32}
      alignItems="center"
      justifyContent="center"
      borderWidth={2}
      borderRadius="$round"
      borderColor={isNext ? '$flame' : 'transparent'}
      backgroundColor={status === 'done' ? '$text' : '$fill'}
    >
      {status === 'done' && <Check size={16} strokeWidth={3} color={colors.textInverse} />}
      {status === 'skipped' && <SkipForward size={14} color={colors.textMuted} />}
      {status === 'pending' && (
        <Text variant="caption" fontFamily="$bold" color={isNext ? '$text' : '$textSecondary'}>
          {dayIndex + 1}
        </Text>
      )}
    </Column>
  );
}
