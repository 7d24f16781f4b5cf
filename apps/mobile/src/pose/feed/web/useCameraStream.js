import { useEffect, useState } from 'react';

// No height is given, because the browser would crop a wide camera to match it.
const VIDEO_CONSTRAINTS = { width: 640, frameRate: 30 };
const FACING_MODES = { front: 'user', back: 'environment' };
const CLOSED_STATE = { stream: null, fault: null };
// No event announces that another app has released the camera.
const RETRY_DELAY_MS = 2000;

const FAULTS_BY_ERROR_NAME = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

async function openStream(source) {
  if (source.createStream) return source.createStream();
  return navigator.mediaDevices.getUserMedia({
    video: { ...VIDEO_CONSTRAINTS, facingMode: FACING_MODES[source] },
  });
}

function waitForEvent(target, eventName, signal) {
  return new Promise((resolve) => {
    target.addEventListener(eventName, resolve, { once: true, signal });
  });
}

async function waitBeforeRetry(fault, signal) {
  if (fault !== 'denied') {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return;
  }
  const permission = await navigator.permissions.query({ name: 'camera' });
  await waitForEvent(permission, 'change', signal);
}

/** Opens `source`, and opens it again after each fault, until `signal` aborts. */
async function keepStreamOpen(source, signal, onStateChange) {
  while (!signal.aborted) {
    let fault = 'missing';
    try {
      const stream = await openStream(source);
      const [track] = stream.getVideoTracks();
      if (signal.aborted) {
        track.stop();
        return;
      }
      signal.addEventListener('abort', () => track.stop());
      onStateChange({ stream, fault: null });
      // A track ends when its camera is unplugged or its permission is revoked.
      await waitForEvent(track, 'ended', signal);
    } catch (error) {
      fault = FAULTS_BY_ERROR_NAME[error.name] ?? fault;
    }
    if (signal.aborted) return;
    onStateChange({ stream: null, fault });
    await waitBeforeRetry(fault, signal);
  }
}

/** Returns `{ stream, fault }`. `fault` is 'denied', 'missing', 'busy' or null. */
export function useCameraStream(source, isActive) {
  const [state, setState] = useState(CLOSED_STATE);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    keepStreamOpen(source, controller.signal, setState);
    return () => {
      controller.abort();
      setState(CLOSED_STATE);
    };
  }, [source, isActive]);

  return state;
}
