import { useEffect, useState } from 'react';

import { createCameraConnection } from './cameraConnection';

const FAULTS_BY_STATE = { open: null, missing: 'missing', interrupted: 'busy', failed: 'busy' };
const RETRY_INTERVAL_MS = 3000;

/**
 * Streams the camera at `position` into the outputs while `isActive`. `onBeforeClose` must be stable,
 * and is awaited before the camera stops. Returns 'missing', 'busy' or null.
 */
export function useCameraSession({
  position,
  isActive,
  previewOutput,
  frameOutput,
  videoOutput,
  onBeforeClose,
}) {
  const [state, setState] = useState('open');
  const [retryCount, setRetryCount] = useState(0);
  const [connection] = useState(() => createCameraConnection(setState));

  useEffect(() => {
    if (!isActive) return;
    connection.open(position, { previewOutput, frameOutput, videoOutput });
    return () => {
      connection.close(onBeforeClose);
    };
  }, [
    connection,
    position,
    isActive,
    previewOutput,
    frameOutput,
    videoOutput,
    onBeforeClose,
    retryCount,
  ]);

  useEffect(
    () => () => {
      connection.dispose();
    },
    [connection],
  );

  // The user is out of reach of the phone, so a failed session restarts by itself.
  useEffect(() => {
    if (state !== 'failed' || !isActive) return;
    const intervalId = setInterval(() => setRetryCount((count) => count + 1), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [state, isActive]);

  return FAULTS_BY_STATE[state];
}
