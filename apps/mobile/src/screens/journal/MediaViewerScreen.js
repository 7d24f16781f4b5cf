import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { MediaViewer } from '../../components/journal/MediaViewer';
import { QueryBoundary, Screen } from '../../components/ui';
import { useMediaItems } from '../../hooks/journal/useMediaItems';
import { useSessionMedia } from '../../hooks/journal/useSessionMedia';

/** Opens at `mediaId`. With a `sessionId` it pages through that workout's items only. */
export function MediaViewerScreen({ navigation, route }) {
  const { mediaId, sessionId } = route.params;
  const isFocused = useIsFocused();
  const journalItemsQuery = useMediaItems();
  const sessionItemsQuery = useSessionMedia(sessionId);

  const itemsQuery = sessionId ? sessionItemsQuery : journalItemsQuery;
  const itemCount = itemsQuery.data?.length;

  useEffect(() => {
    if (isFocused && itemCount === 0) navigation.goBack();
  }, [isFocused, itemCount, navigation]);

  if (itemCount > 0) {
    return (
      <MediaViewer items={itemsQuery.data} initialMediaId={mediaId} showsWorkoutLink={!sessionId} />
    );
  }
  return (
    <Screen title="Journal">
      <QueryBoundary queries={[itemsQuery]} errorMessage="Your journal couldn’t be loaded.">
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
