import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback } from 'react';

import { TabScreen } from '../../components/app/TabScreen';
import { MediaGrid } from '../../components/journal/MediaGrid';
import { JOURNAL_UNAVAILABLE_MESSAGE } from '../../components/journal/mediaText';
import { UnsavedMediaNotice } from '../../components/journal/UnsavedMediaNotice';
import { Button, EmptyState, QueryBoundary } from '../../components/ui';
import { useIsJournalAvailable } from '../../hooks/journal/useJournalService';
import { useMediaItems } from '../../hooks/journal/useMediaItems';

export function JournalScreen({ navigation }) {
  const isJournalAvailable = useIsJournalAvailable();
  const itemsQuery = useMediaItems();

  const hasItems = itemsQuery.data?.length > 0;

  const handleOpenItem = useCallback(
    ({ id }) => navigation.navigate('MediaViewer', { mediaId: id }),
    [navigation],
  );

  if (!isJournalAvailable) {
    return (
      <TabScreen title="Journal">
        <EmptyState
          icon={ImageOff}
          title="The journal isn’t available"
          message={JOURNAL_UNAVAILABLE_MESSAGE}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen title="Journal" scrolls={!hasItems}>
      <UnsavedMediaNotice />
      <QueryBoundary queries={[itemsQuery]} errorMessage="Your journal couldn’t be loaded.">
        {(items) =>
          hasItems ? (
            <MediaGrid items={items} onOpenItem={handleOpenItem} />
          ) : (
            <EmptyState
              icon={Images}
              title="No photos or clips yet"
              message="Record a clip while you train, or take a photo when you finish. They stay on this phone."
            >
              <Button
                label="Start a workout"
                onPress={() => navigation.navigate('WorkoutPicker')}
              />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
