import { styled, Text as TamaguiText } from '@tamagui/core';

export const Text = styled(TamaguiText, {
  color: '$text',
  textAlign: 'left',
  // As on phones, a long word wraps instead of pushing its neighbours out of a row.
  minWidth: 0,
  variants: {
    variant: {
      display: { fontFamily: '$bold', fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
      figure: { fontFamily: '$bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
      title: { fontFamily: '$semibold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
      heading: { fontFamily: '$semibold', fontSize: 18, lineHeight: 24 },
      strong: { fontFamily: '$semibold', fontSize: 16, lineHeight: 22 },
      body: { fontFamily: '$regular', fontSize: 15, lineHeight: 22 },
      button: { fontFamily: '$bold', fontSize: 15, lineHeight: 20 },
      caption: { fontFamily: '$medium', fontSize: 13, lineHeight: 18, color: '$textMuted' },
      label: {
        fontFamily: '$bold',
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 1.6,
        textTransform: 'uppercase',
        color: '$textMuted',
      },
    },
  },
  defaultVariants: { variant: 'body' },
});

export const Heading = ({ level = 2, variant = 'heading', ...props }) => (
  <Text role="heading" aria-level={level} variant={variant} {...props} />
);
