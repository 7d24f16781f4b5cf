import clamp from 'lodash/clamp';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii } from '../../config/theme';

const TIMING = {
  duration: motion.progress.durationMs,
  easing: Easing.bezier(...motion.progress.bezier),
};
const TRACK_STYLE = {
  height: 4,
  overflow: 'hidden',
  borderRadius: radii.round,
  backgroundColor: colors.fillSelected,
};
const BAR_STYLE = { height: '100%', borderRadius: radii.round, backgroundColor: colors.fillStrong };

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const animatedStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, TIMING) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={TRACK_STYLE}
    >
      <Animated.View style={[BAR_STYLE, animatedStyle]} />
    </View>
  );
}
