import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';

import { useIsJournalAvailable } from '../../hooks/journal/useJournalService';
import { useSessionMedia } from '../../hooks/journal/useSessionMedia';
import { Notice, QueryBoundary, Section } from '../ui';
import { JOURNAL_UNAVAILABLE_MESSAGE } from './mediaText';
import { COLUMN_COUNT, MediaTileRow } from './MediaTileRow';
import { TakePhotoButton } from './TakePhotoButton';
import { UnsavedMediaNotice } from './UnsavedMediaNotice';

/** A workout's photos and clips, and the action that adds a photo. */
export function SessionMedia({ sessionId }) {
  const navigation = useNavigation();
  const isJournalAvailable = useIsJournalAvailable();
  const itemsQuery = useSessionMedia(sessionId);

  const handleOpenItem = ({ id }) => navigation.navigate('MediaViewer', { mediaId: id, sessionId });

  if (!isJournalAvailable) return <Notice message={JOURNAL_UNAVAILABLE_MESSAGE} />;
  return (
    <Section title="Photos and clips">
      <QueryBoundary
        queries={[itemsQuery]}
        loading={null}
        errorMessage="This workout’s photos and clips couldn’t be loaded."
      >
        {(items) =>
          chunk(items, COLUMN_COUNT).map((rowItems, rowIndex) => (
            <MediaTileRow key={rowIndex} items={rowItems} onOpenItem={handleOpenItem} />
          ))
        }
      </QueryBoundary>
      <UnsavedMediaNotice />
      <TakePhotoButton sessionId={sessionId} />
    </Section>
  );
}
