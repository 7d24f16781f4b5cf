import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const getCurrentHour = () => new Date().getHours();

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The local hour, read again on each render and when the app returns to the foreground. */
export const useCurrentHour = () => useSyncExternalStore(subscribeToAppState, getCurrentHour);
