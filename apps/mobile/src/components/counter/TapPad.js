import Pointer from 'lucide-react-native/icons/pointer';

import { colors } from '../../config/theme';
import { Badge, Text, Touchable } from '../ui';

const PAD_STYLE = { flex: 1 };
const PAD_SURFACE = {
  flexGrow: 1,
  alignItems: 'center',
  gap: '$sm',
  paddingTop: '$xl',
  borderWidth: 1,
  borderColor: '$borderSelected',
  borderRadius: '$hero',
  backgroundColor: '$card',
  userSelect: 'none',
};

export function TapPad({ isEnabled, onTap }) {
  return (
    <Touchable
      label="Count a rep"
      disabled={!isEnabled}
      style={PAD_STYLE}
      surface={PAD_SURFACE}
      onPress={onTap}
    >
      <Pointer size={36} color={colors.text} />
      <Text variant="heading" maxFontSizeMultiplier={1.4}>
        Tap for each rep
      </Text>
      <Badge label="Unverified" />
    </Touchable>
  );
}
