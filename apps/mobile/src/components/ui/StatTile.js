import { styled } from '@tamagui/core';

import { Card, Row } from './Layout';
import { Text } from './Text';

/** Lays StatTiles out in pairs. */
export const StatGrid = styled(Row, { flexWrap: 'wrap', alignItems: 'stretch', gap: '$md' });

export function StatTile({ label, value, caption }) {
  return (
    <Card role="group" aria-label={label} flexGrow={1} flexBasis="40%" gap="$xs">
      <Text variant="label">{label}</Text>
      <Text variant="figure">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
