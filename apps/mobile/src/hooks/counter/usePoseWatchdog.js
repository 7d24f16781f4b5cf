import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

const CHECK_INTERVAL_MS = 1000;
const MAX_MISSED_CHECKS = 3;

/** Calls `onStall` when poses stop although the camera reports no fault. Returns `resetWatchdog`. */
export function usePoseWatchdog({ isEnabled, onStall }) {
  // Checks are counted, not timed, so that a blocked JavaScript thread is not blamed on the camera.
  const missedCheckCountRef = useRef(0);
  const handleStall = useEffectEvent(onStall);

  useEffect(() => {
    if (!isEnabled) return undefined;
    missedCheckCountRef.current = 0;
    const intervalId = setInterval(() => {
      missedCheckCountRef.current += 1;
      if (missedCheckCountRef.current === MAX_MISSED_CHECKS) handleStall();
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled]);

  return useCallback(() => {
    missedCheckCountRef.current = 0;
  }, []);
}
