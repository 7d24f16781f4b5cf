import { memo, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../config/theme';
import { KEYPOINT_COUNT, KEYPOINT_STRIDE } from '../../domain/counting/keypoints';
import { buildEdgePath, buildJointPath } from './skeletonPaths';

// A longer transition would leave the skeleton visibly behind the body.
const MAX_TRANSITION_MS = 120;
const HIDDEN_KEYPOINTS = new Array(KEYPOINT_COUNT * KEYPOINT_STRIDE).fill(0);

const AnimatedPath = Animated.createAnimatedComponent(Path);

function SkeletonLayer({ keypoints, buildPath, color, strokeWidth }) {
  const animatedProps = useAnimatedProps(() => ({ d: buildPath(keypoints.get()) }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
}

/** `ref.moveTo(keypoints, intervalMs)` animates the skeleton on the UI thread, without a render. */
export const SkeletonOverlay = memo(function SkeletonOverlay({ ref }) {
  const keypoints = useSharedValue(HIDDEN_KEYPOINTS);

  useImperativeHandle(ref, () => ({
    moveTo(nextKeypoints, intervalMs) {
      const duration = Math.min(intervalMs, MAX_TRANSITION_MS);
      keypoints.set(withTiming(nextKeypoints, { duration, easing: Easing.linear }));
    },
  }));

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} testID="skeleton">
      <SkeletonLayer
        keypoints={keypoints}
        buildPath={buildEdgePath}
        color={colors.scrim}
        strokeWidth={6}
      />
      <SkeletonLayer
        keypoints={keypoints}
        buildPath={buildEdgePath}
        color={colors.text}
        strokeWidth={3.5}
      />
      <SkeletonLayer
        keypoints={keypoints}
        buildPath={buildJointPath}
        color={colors.flame}
        strokeWidth={9}
      />
    </Svg>
  );
});
