import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../config/theme';
import { CameraFeed } from './feed/CameraFeed';
import { getPreviewBox, projectKeypoints } from './overlay/previewLayout';
import { SkeletonOverlay } from './overlay/SkeletonOverlay';

const CONTAINER_STYLE = [
  StyleSheet.absoluteFill,
  { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.media },
];

/**
 * Fills its parent with a camera preview and a skeleton, and reports each pose.
 *
 * The status is 'starting' until the first pose and 'running' from then on, so a running camera has
 * a warm model. Otherwise it is a fault: 'denied', 'missing', 'busy' or 'modelFailed'. A fault of
 * the camera clears by itself once its cause is gone. Remounting retries after any fault.
 *
 * With `canRecord`, `ref.recordClip({ maxDurationSec })` records a silent clip until `ref.stopClip()`,
 * a limit, or the camera's closing. It resolves with `{ file: { uri, mimeType, durationSec },
 * stopReason }`, where `stopReason` is 'stopped', 'maxDuration' or 'storageFull'.
 *
 * @param {object} props
 * @param {'front' | 'back' | { label: string, createStream: () => MediaStream }} props.source
 *   The object form is for browsers.
 * @param {(pose: import('../domain/counting/keypoints').Pose) => void} props.onPose
 */
export function PoseCamera({ inferenceIntervalMs, onPose, ...feedProps }) {
  const skeletonRef = useRef(null);
  const viewSizeRef = useRef(null);
  const [previewBox, setPreviewBox] = useState(null);

  function handleLayout({ nativeEvent }) {
    viewSizeRef.current = nativeEvent.layout;
  }

  function handlePose(pose, transform) {
    onPose(pose);
    if (!viewSizeRef.current) return;
    const box = getPreviewBox(viewSizeRef.current, pose, transform);
    if (!isEqual(box, previewBox)) setPreviewBox(box);
    skeletonRef.current?.moveTo(projectKeypoints(pose, box, transform), inferenceIntervalMs);
  }

  return (
    <View aria-hidden style={CONTAINER_STYLE} onLayout={handleLayout} testID="pose-camera">
      <View style={previewBox ? { position: 'absolute', ...previewBox } : StyleSheet.absoluteFill}>
        <CameraFeed {...feedProps} inferenceIntervalMs={inferenceIntervalMs} onPose={handlePose} />
        <SkeletonOverlay ref={skeletonRef} />
      </View>
    </View>
  );
}
