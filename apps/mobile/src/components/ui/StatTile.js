import { styled } from '@tamagui/core';
import { useWindowDimensions } from 'react-native';

import { Card, Row } from './Layout';
import { Text } from './Text';

const MIN_WIDTH_FOR_PAIRS = 320;

/** Lays StatTiles out in pairs. */
export const StatGrid = styled(Row, { flexWrap: 'wrap', alignItems: 'stretch', gap: '$md' });

/** Sizes a child of StatGrid. Large text gives it a whole row, so that no word breaks. */
export function useTileStyle() {
  const { width, fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: width / fontScale >= MIN_WIDTH_FOR_PAIRS ? '40%' : '100%' };
}

export function StatTile({ label, value, caption }) {
  const tileStyle = useTileStyle();
  return (
    <Card role="group" aria-label={label} gap="$xs" {...tileStyle}>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
