import { DEFAULT_DISPLAY_NAME } from '../../domain/profile/profile';

function getPartOfDay(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function formatGreeting(hour, displayName = DEFAULT_DISPLAY_NAME) {
  const greeting = `Good ${getPartOfDay(hour)}`;
  return displayName === DEFAULT_DISPLAY_NAME ? greeting : `${greeting}, ${displayName}`;
}
