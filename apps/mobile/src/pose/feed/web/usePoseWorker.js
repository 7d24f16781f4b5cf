import { useEffect, useEffectEvent, useState } from 'react';

import { logger } from '../../../utils/logger';
import { createPoseWorkerClient } from './poseWorkerClient';

/**
 * A VideoFrame refers to the camera's buffer, so the main thread copies no pixels. Returns null when the
 * element has no frame, as between two streams.
 */
function captureFrame(video) {
  try {
    return new VideoFrame(video);
  } catch (error) {
    if (error.name === 'InvalidStateError') return null;
    throw error;
  }
}

/**
 * Runs the model on the frames of a video element. A frame that arrives during an inference is
 * dropped. Returns 'modelFailed' once the worker has failed, and null before that.
 */
export function usePoseWorker({ videoRef, stream, inferenceIntervalMs, onPose }) {
  const [fault, setFault] = useState(null);
  // The runtime is 14 MB, which a user without a camera never needs.
  const [isModelNeeded, setIsModelNeeded] = useState(false);
  if (stream && !isModelNeeded) setIsModelNeeded(true);

  const getIntervalMs = useEffectEvent(() => inferenceIntervalMs);
  const handlePose = useEffectEvent((pose) => {
    if (stream) onPose(pose);
  });

  useEffect(() => {
    if (!isModelNeeded) return;
    const video = videoRef.current;
    const workerClient = createPoseWorkerClient({
      onPose: (pose) => handlePose(pose),
      onError(error) {
        logger.error('The pose worker failed', error);
        setFault('modelFailed');
      },
    });
    let lastInferenceMs = -Infinity;
    let callbackId = video.requestVideoFrameCallback(handleVideoFrame);

    function handleVideoFrame(timestampMs) {
      callbackId = video.requestVideoFrameCallback(handleVideoFrame);
      if (!workerClient.isIdle()) return;
      if (timestampMs - lastInferenceMs < getIntervalMs()) return;
      const frame = captureFrame(video);
      if (!frame) return;
      lastInferenceMs = timestampMs;
      workerClient.estimatePose(frame, timestampMs);
    }

    return () => {
      video.cancelVideoFrameCallback(callbackId);
      workerClient.terminate();
    };
  }, [isModelNeeded, videoRef]);

  return fault;
}
