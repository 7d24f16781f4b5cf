import { ActivityIndicator, FlatList } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/community/useConnection';
import { LiveQueryBoundary } from './LiveQueryBoundary';

// In viewport heights. FlatList's default of 21 keeps hundreds of rows mounted.
const RENDER_WINDOW_SIZE = 7;

/** A FlatList over a live query, with its states and its paging. */
export function LiveList({ query, errorMessage, empty, bottomPadding = spacing.lg, ...listProps }) {
  const isOffline = useIsOffline();
  const canLoadMore = Boolean(query.data?.hasMore) && !isOffline;
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
      onEndReachedThreshold={0.5}
      onEndReached={canLoadMore ? query.loadMore : undefined}
      ListEmptyComponent={
        <LiveQueryBoundary query={query} errorMessage={errorMessage}>
          {empty}
        </LiveQueryBoundary>
      }
      ListFooterComponent={
        canLoadMore ? (
          <ActivityIndicator aria-label="Loading more" color={colors.textMuted} />
        ) : null
      }
      {...listProps}
    />
  );
}
