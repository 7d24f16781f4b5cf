import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/theme';

/** `bottomOffset` positions the floating tab bar. `contentPadding` lets content scroll clear of it. */
export function useTabBarLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.gutter);
  return { bottomOffset, contentPadding: bottomOffset + sizes.tabBar + spacing.xl };
}
