import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../config/theme';

const { durationMs, staggerMs, offset, bezier } = motion.entrance;
const TIMING = { duration: durationMs, easing: Easing.bezier(...bezier) };

/** Fades and raises `children` on mount. Siblings pass their `index` to enter in turn. */
export function Entrance({ index = 0, style, children }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * staggerMs, withTiming(1, TIMING)));
  }, [index, progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
