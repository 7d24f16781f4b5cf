import brand from './brand.json';

const toWhite = (opacity) => `rgba(255, 255, 255, ${opacity})`;
const toBlack = (opacity) => `rgba(0, 0, 0, ${opacity})`;

export const colors = {
  canvas: brand.canvas,
  chrome: '#222222',
  card: '#2a2a2a',
  media: '#000000',
  scrim: toBlack(0.65),
  cameraPanel: toBlack(0.78),

  text: brand.ink,
  textSecondary: toWhite(0.72),
  // The lowest opacity that keeps a contrast of 4.5 on every fill below.
  textMuted: toWhite(0.6),
  textInverse: brand.canvas,

  fillSubtle: toWhite(0.05),
  fill: toWhite(0.07),
  fillSelected: toWhite(0.13),
  fillStrong: toWhite(0.85),

  border: toWhite(0.08),
  borderStrong: toWhite(0.15),
  borderSelected: toWhite(0.45),

  flame: brand.flame,
  success: '#5BD68A',
  warning: '#FFC24B',
  error: '#FF6B6B',

  gold: '#F2C14E',
  silver: '#C7CCD1',
  bronze: '#D9955F',
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 };

// No name here may also name a colour: Tamagui resolves a token from the theme first.
export const radii = { sm: 6, field: 12, button: 14, panel: 16, dialog: 18, hero: 24, round: 999 };

export const sizes = { touchTarget: 44, control: 56, tabBar: 58, dialog: 380, content: 560 };

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const shadows = { raised: `0 32px 80px ${toBlack(0.65)}, 0 8px 24px ${toBlack(0.4)}` };

export const motion = {
  pressScale: 0.98,
  entrance: { durationMs: 420, staggerMs: 60, offset: 24, bezier: [0.22, 1, 0.36, 1] },
  progress: { durationMs: 600, bezier: [0.4, 0, 0.2, 1] },
  modalMs: 240,
  skeletonMs: 1600,
  toastMs: 3500,
};
