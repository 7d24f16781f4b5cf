import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '../../config/theme';
import { Column } from '../ui';

const GAUGE_WIDTH = 24;
// About one inference, so that the level moves smoothly between poses.
const LEVEL_TIMING = { duration: 100 };
const LEVEL_STYLE = { flex: 1, transformOrigin: 'bottom' };

/** Fills as the user sits up, and turns green at full depth. `depth` is a shared value from 0 to 1. */
export function DepthGauge({ depth }) {
  const levelStyle = useAnimatedStyle(() => ({
    backgroundColor: depth.get() >= 1 ? colors.success : colors.text,
    transform: [{ scaleY: withTiming(depth.get(), LEVEL_TIMING) }],
  }));
  return (
    <Column
      role="img"
      aria-label="Depth gauge"
      width={GAUGE_WIDTH}
      overflow="hidden"
      borderRadius="$round"
      backgroundColor="$fillSelected"
    >
      <Column position="absolute" top="$sm" alignSelf="center">
        <ArrowUpToLine size={16} color={colors.success} />
      </Column>
      <Animated.View style={[LEVEL_STYLE, levelStyle]} />
    </Column>
  );
}
