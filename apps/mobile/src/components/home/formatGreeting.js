import { DEFAULT_DISPLAY_NAME } from '../../domain/profile/profile';

// A longer name takes a third line on a small phone, which pushes Start under the tab bar.
const MAX_NAME_LENGTH = 16;

function getPartOfDay(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function formatGreeting(hour, displayName = DEFAULT_DISPLAY_NAME) {
  const greeting = `Good ${getPartOfDay(hour)}`;
  const showsName = displayName !== DEFAULT_DISPLAY_NAME && displayName.length <= MAX_NAME_LENGTH;
  return showsName ? `${greeting}, ${displayName}` : greeting;
}
