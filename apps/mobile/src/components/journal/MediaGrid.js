import { memo, useMemo } from 'react';
import { FlatList } from 'react-native';

import { listGridRows } from '../../domain/journal/gridRows';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { useTabBarLayout } from '../../hooks/app/useTabBarLayout';
import { Column, Heading, Row, Text } from '../ui';
import { formatMediaCounts } from './mediaText';
import { COLUMN_COUNT, MediaTileRow, TILE_GAP } from './MediaTileRow';

const INITIAL_ROW_COUNT = 6;
// Small batches, so that off-screen rows do not delay the first screen's images.
const BATCH_ROW_COUNT = 3;
const RENDER_WINDOW_SIZE = 5;

const formatTileDay = ({ day }) => formatDayAs(day, 'EEE d');

function MonthHeading({ items }) {
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm" paddingTop="$sm">
      <Heading variant="strong">{formatDayAs(items[0].day, 'MMMM yyyy')}</Heading>
      <Text variant="caption">{formatMediaCounts(items)}</Text>
    </Row>
  );
}

const GridRow = memo(function GridRow({ row, onOpenItem }) {
  return (
    <Column paddingBottom={TILE_GAP}>
      {row.type === 'heading' ? (
        <MonthHeading items={row.items} />
      ) : (
        <MediaTileRow items={row.items} getCaption={formatTileDay} onOpenItem={onOpenItem} />
      )}
    </Column>
  );
});

export function MediaGrid({ items, onOpenItem }) {
  const { contentPadding } = useTabBarLayout();
  const rows = useMemo(() => listGridRows(items, COLUMN_COUNT), [items]);
  return (
    <FlatList
      data={rows}
      renderItem={({ item: row }) => <GridRow row={row} onOpenItem={onOpenItem} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: contentPadding }}
    />
  );
}
