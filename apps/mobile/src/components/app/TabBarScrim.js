import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, sizes, spacing } from '../../config/theme';
import { useTabBarLayout } from '../../hooks/app/useTabBarLayout';
import { Column } from '../ui';

/** Fades out the content that scrolls behind the floating tab bar. */
export function TabBarScrim() {
  const gradientId = useId();
  const height = useTabBarLayout().bottomOffset + sizes.tabBar + spacing.sm;
  return (
    <Column aria-hidden pointerEvents="none" position="absolute" right={0} bottom={0} left={0}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset={0.3} stopColor={colors.canvas} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </Column>
  );
}
