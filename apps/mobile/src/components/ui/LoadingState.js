import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../config/theme';
import { Card, Column } from './Layout';

const DEFAULT_CARD_HEIGHTS = [140, 72, 72];

/** Pulsing cards that stand where the content will be. */
export function LoadingState({ cardHeights = DEFAULT_CARD_HEIGHTS }) {
  const opacity = useSharedValue(0.4);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: motion.skeletonMs / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={animatedStyle}>
      <Column gap="$md">
        {cardHeights.map((height, index) => (
          <Card key={index} height={height} />
        ))}
      </Column>
    </Animated.View>
  );
}
