import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getNextMidnight, toDay } from '../../domain/progress/calendarDay';

const getToday = () => toDay(Date.now());

function subscribeToDayChange(onChange) {
  let timeoutId;
  function scheduleMidnight() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleChange, getNextMidnight(Date.now()) - Date.now());
  }
  function handleChange() {
    onChange();
    scheduleMidnight();
  }
  scheduleMidnight();
  // Timers do not run in the background, where the time zone may also change.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** The local calendar day. It changes at midnight while the app is open. */
export const useToday = () => useSyncExternalStore(subscribeToDayChange, getToday);
