import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '../../hooks/app/useToday';
import { formatDay } from '../../utils/format';
import { Column, ContentColumn, ScreenHeader } from '../ui';
import { MediaPager } from './MediaPager';
import { MediaToolbar } from './MediaToolbar';
import { MediaWorkoutLink } from './MediaWorkoutLink';

const findItemIndex = (items, mediaId) => items.findIndex(({ id }) => id === mediaId);

/** Follows the selected item as the list changes. Once it is deleted, its neighbour takes over. */
function getActiveIndex(items, selection) {
  const index = findItemIndex(items, selection.mediaId);
  return index >= 0 ? index : Math.min(selection.index, items.length - 1);
}

/** The full-screen view of a list that is not empty. */
export function MediaViewer({ items, initialMediaId, showsWorkoutLink }) {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const pagerRef = useRef(null);
  const [selection, setSelection] = useState(() => ({
    mediaId: initialMediaId,
    index: Math.max(0, findItemIndex(items, initialMediaId)),
  }));

  const activeIndex = getActiveIndex(items, selection);
  const activeItem = items[activeIndex];

  const handleIndexChange = (index) => setSelection({ mediaId: items[index].id, index });
  const handleSelectIndex = (index) => pagerRef.current?.scrollToIndex({ index, animated: false });

  return (
    <Column flex={1} backgroundColor="$media" paddingTop={insets.top} paddingBottom={insets.bottom}>
      <ScreenHeader title={formatDay(activeItem.day, today)} />
      <MediaPager
        ref={pagerRef}
        items={items}
        activeIndex={activeIndex}
        onIndexChange={handleIndexChange}
      />
      <ContentColumn gap="$xs" paddingTop="$sm" paddingBottom="$lg">
        {showsWorkoutLink && <MediaWorkoutLink sessionId={activeItem.sessionId} />}
        <MediaToolbar items={items} activeIndex={activeIndex} onSelectIndex={handleSelectIndex} />
      </ContentColumn>
    </Column>
  );
}
