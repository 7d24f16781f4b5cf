// v4 ships its themes ready-made. v5 generates them on import, which delays start-up.
import { defaultConfig } from '@tamagui/config/v4';
import { createFont, createTamagui } from '@tamagui/core';
import mapValues from 'lodash/mapValues';

import { colors, fontFamilies, radii, sizes, spacing } from './theme';

export const tamaguiConfig = createTamagui({
  media: defaultConfig.media,
  // One font a weight: Android does not select a custom font's file by fontWeight.
  fonts: mapValues(fontFamilies, (family) => createFont({ family, size: { true: 15 } })),
  tokens: { zIndex: defaultConfig.tokens.zIndex, space: spacing, size: sizes, radius: radii },
  themes: { dark: { ...colors, background: colors.canvas, color: colors.text } },
  settings: {
    mediaQueryDefaultActive: defaultConfig.settings.mediaQueryDefaultActive,
    defaultFont: 'regular',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
  },
});
