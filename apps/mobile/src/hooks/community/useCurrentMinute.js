import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5000;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The start of the current minute, in epoch milliseconds. */
export const useCurrentMinute = () => useSyncExternalStore(subscribeToClock, getCurrentMinute);
