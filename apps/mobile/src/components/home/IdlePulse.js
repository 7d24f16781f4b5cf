import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../config/theme';
import { Column } from '../ui';

const SPREAD = 14;
const START_OPACITY = 0.3;
const TIMING = { duration: 2600, easing: Easing.out(Easing.cubic) };
const RING_STYLE = { position: 'absolute', pointerEvents: 'none', backgroundColor: colors.text };

function Ring() {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const spread = SPREAD * progress.get();
    return {
      top: -spread,
      right: -spread,
      bottom: -spread,
      left: -spread,
      borderRadius: radii.button + spread,
      opacity: START_OPACITY * (1 - progress.get()),
    };
  });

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
