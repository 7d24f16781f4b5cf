import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors, spacing } from '../../config/theme';
import { Text, Touchable } from '../ui';

const LINK_STYLE = { marginBottom: -spacing.lg };
const LINK_SURFACE = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingTop: '$xs',
  borderTopWidth: 1,
  borderColor: '$border',
};

/** The footer of a HomeCard. */
export function CardLink({ label, onPress }) {
  return (
    <Touchable style={LINK_STYLE} surface={LINK_SURFACE} onPress={onPress}>
      <Text variant="caption" fontFamily="$semibold" color="$text" flex={1}>
        {label}
      </Text>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}
