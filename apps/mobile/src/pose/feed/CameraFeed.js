import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';

import { CLIP_BIT_RATE } from './clip';
import { createClipRecorder } from './native/clipRecorder';
import { useCameraAccess } from './native/useCameraAccess';
import { useCameraSession } from './native/useCameraSession';
import { useOutputOrientation } from './native/useOutputOrientation';
import { usePoseOutput } from './native/usePoseOutput';
import { useFeedStatus } from './useFeedStatus';

const VIDEO_OUTPUT_OPTIONS = {
  targetResolution: CommonResolutions.HD_4_3,
  targetBitRate: CLIP_BIT_RATE,
  enableAudio: false,
  fileType: 'mp4',
};

/** The phone's preview and inference. It has PoseCamera's props, but calls `onPose(pose, transform)`. */
export function CameraFeed({
  ref,
  source,
  isActive,
  inferenceIntervalMs,
  canRecord,
  onPose,
  onStatusChange,
}) {
  const [clipRecorder] = useState(createClipRecorder);
  const access = useCameraAccess();
  const previewOutput = usePreviewOutput();
  const videoOutput = useVideoOutput(VIDEO_OUTPUT_OPTIONS);
  const { frameOutput, fault: modelFault } = usePoseOutput({
    inferenceIntervalMs,
    onPose: handlePose,
  });
  const rotationDeg = useOutputOrientation(frameOutput, videoOutput);
  const cameraFault = useCameraSession({
    position: source,
    isActive: isActive && access === 'granted',
    previewOutput,
    frameOutput,
    videoOutput: canRecord ? videoOutput : null,
    onBeforeClose: clipRecorder.stop,
  });
  const fault = access === 'denied' ? 'denied' : (cameraFault ?? modelFault);
  const markRunning = useFeedStatus({ source, isActive, fault, onStatusChange });

  function handlePose(pose) {
    markRunning();
    onPose(pose, { isMirrored: source === 'front', rotationDeg });
  }

  useImperativeHandle(ref, () => ({
    recordClip: (options) => clipRecorder.record(videoOutput, options),
    stopClip: clipRecorder.stop,
  }));

  // Android's default mode draws on a SurfaceView, which its parent can neither clip nor animate.
  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={previewOutput}
      resizeMode="contain"
      implementationMode="compatible"
    />
  );
}
