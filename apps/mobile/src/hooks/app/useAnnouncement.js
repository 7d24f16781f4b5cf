import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has a phone's screen reader speak `message` when it appears or changes. `aria-live` does so only in
 * a browser: iOS ignores it, and on Android view flattening moves the text out of the live region.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (Platform.OS === 'web') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
