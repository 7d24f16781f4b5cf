import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { createFrameProcessor } from './frameProcessor';
import { useInferenceEngine } from './useInferenceEngine';

const FRAME_OUTPUT_OPTIONS = {
  // On iOS the preview shares this resolution. On Android it has its own, and the CPU rotates frames.
  targetResolution: Platform.OS === 'ios' ? CommonResolutions.HD_4_3 : CommonResolutions.VGA_4_3,
  // The resizer could rotate by `frame.orientation`, but on Android that has 'left' and 'right'
  // swapped (VisionCamera 5.2.1), which would turn portrait frames upside down.
  enablePhysicalBufferRotation: true,
  dropFramesWhileBusy: true,
  // Dropped frames are intended. The default handler logs a warning for each.
  onFrameDropped: noop,
};

/** Returns the camera output that estimates poses, and `fault`, which is 'modelFailed' or null. */
export function usePoseOutput({ inferenceIntervalMs, onPose }) {
  const { config, engine, rejectEngine } = useInferenceEngine();
  const [intervalMs] = useState(() => createSynchronizable(inferenceIntervalMs));
  const handlePose = useLatestCallback(onPose);

  const onFrame = useMemo(() => {
    if (!engine) return undefined;
    return createFrameProcessor({
      engine,
      intervalMs,
      onPose: handlePose,
      onFailure: rejectEngine,
    });
  }, [engine, intervalMs, handlePose, rejectEngine]);

  useEffect(() => {
    intervalMs.setBlocking(inferenceIntervalMs);
  }, [intervalMs, inferenceIntervalMs]);

  const frameOutput = useFrameOutput({
    ...FRAME_OUTPUT_OPTIONS,
    pixelFormat: config?.usesResizer === false ? 'rgb' : 'yuv',
    onFrame,
  });
  return { frameOutput, fault: config ? null : 'modelFailed' };
}
