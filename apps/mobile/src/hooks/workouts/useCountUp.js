import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COUNT_UP_TIMING = { duration: 900 };

/** Returns a whole number that rises from 0 to `finalValue`, or `finalValue` when motion is off. */
export function useCountUp(finalValue, isEnabled) {
  const isAnimated = !useReducedMotion() && isEnabled;
  const animatedValue = useSharedValue(0);
  const [displayedValue, setDisplayedValue] = useState(0);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setDisplayedValue, value);
    },
  );

  useEffect(() => {
    if (isAnimated) animatedValue.set(withTiming(finalValue, COUNT_UP_TIMING));
  }, [animatedValue, finalValue, isAnimated]);

  return isAnimated ? displayedValue : finalValue;
}
