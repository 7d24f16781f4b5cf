import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../config/theme';
import { Column } from '../ui';

const RING_OFFSET = 14;
const START_OPACITY = 0.4;
const TIMING = { duration: 2600, easing: Easing.out(Easing.cubic) };
// Small enough to hide the ring behind the button. Scaling, unlike resizing, needs no layout pass.
const START_SCALE = { x: 0.88, y: 0.6 };
const RING_STYLE = {
  position: 'absolute',
  top: -RING_OFFSET,
  right: -RING_OFFSET,
  bottom: -RING_OFFSET,
  left: -RING_OFFSET,
  borderRadius: radii.button + RING_OFFSET,
  backgroundColor: colors.text,
  pointerEvents: 'none',
};

function Ring() {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [START_OPACITY, 0]),
    transform: [
      { scaleX: interpolate(progress.get(), [0, 1], [START_SCALE.x, 1]) },
      { scaleY: interpolate(progress.get(), [0, 1], [START_SCALE.y, 1]) },
    ],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, TIMING), -1));
    return () => cancelAnimation(progress);
  }, [progress]);

  return <Animated.View style={[RING_STYLE, animatedStyle]} />;
}

/** Spreads a ring from an opaque button. It stops under other screens, where the Counter needs the CPU. */
export function IdlePulse({ isEnabled = true, children }) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Column>
      {isEnabled && isFocused && !isMotionReduced && <Ring />}
      {children}
    </Column>
  );
}
