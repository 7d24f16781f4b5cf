import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Reports `fault`, or else 'starting', whenever the feed opens anew. Returns the function to call on
 * each pose, which reports 'running' for the first one.
 */
export function useFeedStatus({ source, isActive, fault, onStatusChange }) {
  const statusRef = useRef(null);

  function setStatus(status) {
    if (status === statusRef.current) return;
    statusRef.current = status;
    onStatusChange(status);
  }

  const resetStatus = useEffectEvent(setStatus);
  useEffect(() => {
    resetStatus(fault ?? 'starting');
  }, [source, isActive, fault]);

  return function markRunning() {
    if (isActive && statusRef.current === 'starting') setStatus('running');
  };
}
