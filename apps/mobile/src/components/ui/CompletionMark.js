import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '../../config/theme';
import { Column } from './Layout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 76;
const RING_DELAYS_MS = [0, 320, 640];
const RING_DURATION_MS = 2000;
const RING_STYLE = {
  position: 'absolute',
  width: SIZE,
  height: SIZE,
  borderWidth: 1.5,
  borderRadius: radii.round,
};
// `length` is that of the path, rounded up.
const CIRCLE = {
  d: 'M38 2a36 36 0 0 1 0 72a36 36 0 0 1 0-72',
  length: 227,
  delayMs: 0,
  durationMs: 650,
};
const TICK = { d: 'M23 39l10.5 10.5L53 28', length: 44, delayMs: 650, durationMs: 360 };

function useMountProgress(delayMs, durationMs) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, durationMs, progress]);
  return progress;
}

function SpreadingRing({ delayMs, color }) {
  const progress = useMountProgress(delayMs, RING_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scale: 1 + progress.get() }],
  }));
  return <Animated.View style={[RING_STYLE, { borderColor: color }, animatedStyle]} />;
}

function DrawnPath({ d, length, delayMs, durationMs, ...strokeProps }) {
  const progress = useMountProgress(delayMs, durationMs);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A round cap would show as a dot before the stroke starts.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      d={d}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
      {...strokeProps}
    />
  );
}

/** Rings spread while a circle and then a tick are drawn. It is decorative. */
export function CompletionMark({ color = colors.text }) {
  return (
    <Column aria-hidden alignSelf="center" width={SIZE} height={SIZE}>
      {RING_DELAYS_MS.map((delayMs) => (
        <SpreadingRing key={delayMs} delayMs={delayMs} color={color} />
      ))}
      <Svg width={SIZE} height={SIZE}>
        <DrawnPath {...CIRCLE} stroke={color} strokeWidth={2.5} />
        <DrawnPath {...TICK} stroke={color} strokeWidth={4} />
      </Svg>
    </Column>
  );
}
