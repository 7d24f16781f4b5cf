import times from 'lodash/times';

import { spacing } from '../../config/theme';
import { Column, Row } from '../ui';
import { MediaTile } from './MediaTile';

export const COLUMN_COUNT = 3;
export const TILE_GAP = spacing.sm;

const TILE_STYLE = { flex: 1, aspectRatio: 4 / 5 };

/** Up to COLUMN_COUNT tiles. Spacers keep the tiles of a short row at the same size. */
export function MediaTileRow({ items, getCaption, onOpenItem }) {
  return (
    <Row gap={TILE_GAP}>
      {items.map((item) => (
        <MediaTile
          key={item.id}
          item={item}
          caption={getCaption?.(item)}
          style={TILE_STYLE}
          onPress={onOpenItem}
        />
      ))}
      {times(COLUMN_COUNT - items.length, (index) => (
        <Column key={index} flex={1} />
      ))}
    </Row>
  );
}
