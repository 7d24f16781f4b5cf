import { styled, View } from '@tamagui/core';

export const Column = styled(View, { flexDirection: 'column' });

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

/** Keeps content at phone width, centred, on a tablet or desktop. */
export const ContentColumn = styled(Column, {
  width: '100%',
  maxWidth: '$content',
  alignSelf: 'center',
  paddingHorizontal: '$gutter',
});

export const Card = styled(Column, {
  gap: '$md',
  padding: '$lg',
  backgroundColor: '$card',
  borderColor: '$border',
  borderWidth: 1,
  borderRadius: '$panel',
  variants: {
    variant: {
      hero: { padding: '$gutter', borderRadius: '$hero', borderColor: '$borderStrong' },
      list: { gap: 0, paddingVertical: '$xs' },
    },
  },
});
