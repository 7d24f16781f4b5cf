import { useIsFocused } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { Column } from '../ui';
import { MediaPage } from './MediaPage';

const RENDERED_PAGE_COUNT = 3;

function PageList({ ref, items, activeIndex, pageSize, onIndexChange }) {
  const isFocused = useIsFocused();
  const [initialIndex] = useState(activeIndex);
  const { width, height } = pageSize;

  function handleScroll({ nativeEvent }) {
    // A resize scrolls the list before `pageSize` has changed.
    if (Math.abs(nativeEvent.layoutMeasurement.width - width) > 1) return;
    const index = clamp(Math.round(nativeEvent.contentOffset.x / width), 0, items.length - 1);
    if (index !== activeIndex) onIndexChange(index);
  }

  const renderPage = ({ item, index }) => (
    <Column width={width} height={height} aria-hidden={index !== activeIndex}>
      <MediaPage item={item} isActive={isFocused && index === activeIndex} />
    </Column>
  );

  return (
    <FlatList
      ref={ref}
      data={items}
      renderItem={renderPage}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      tabIndex={0}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={RENDERED_PAGE_COUNT}
      getItemLayout={(_items, index) => ({ length: width, offset: width * index, index })}
      onScroll={handleScroll}
    />
  );
}

/** Swipes between `items`. `ref` is that of its FlatList. */
export function MediaPager(listProps) {
  const [pageSize, setPageSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // In a browser a screen under another one has no size.
    if (layout.width > 0) setPageSize(layout);
  }

  return (
    <Column flex={1} onLayout={handleLayout}>
      {/* A new width or item count invalidates the scroll offset, so the list starts again. */}
      {pageSize && (
        <PageList
          key={`${pageSize.width}:${listProps.items.length}`}
          pageSize={pageSize}
          {...listProps}
        />
      )}
    </Column>
  );
}
