import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { useFeedStatus } from './useFeedStatus';
import { createClipRecorder } from './web/clipRecorder';
import { useCameraStream } from './web/useCameraStream';
import { usePoseWorker } from './web/usePoseWorker';

const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'contain' };
const MIRRORED_VIDEO_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

/** The browser's preview and inference. It has PoseCamera's props, but calls `onPose(pose, transform)`. */
export function CameraFeed({ ref, source, isActive, inferenceIntervalMs, onPose, onStatusChange }) {
  const videoRef = useRef(null);
  const [clipRecorder] = useState(createClipRecorder);
  const isMirrored = source === 'front';

  const { stream, fault: cameraFault } = useCameraStream(source, isActive);
  const modelFault = usePoseWorker({ videoRef, stream, inferenceIntervalMs, onPose: handlePose });
  const fault = cameraFault ?? modelFault;
  const markRunning = useFeedStatus({ source, isActive, fault, onStatusChange });

  function handlePose(pose) {
    markRunning();
    onPose(pose, { isMirrored, rotationDeg: 0 });
  }

  useImperativeHandle(ref, () => ({
    recordClip: (options) => clipRecorder.record(stream, options),
    stopClip: clipRecorder.stop,
  }));

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={isMirrored ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
    />
  );
}
