import memoize from 'lodash/memoize';

import { useDependencies } from '../../contexts/DependenciesContext';
import { JournalService } from '../../services/media/journalService';

// One instance for each store, because a capture can outlive the screen that started it.
const getJournalService = memoize((mediaStore) => new JournalService(mediaStore));

/** Returns null in a build that has no MediaStore. */
export function useJournalService() {
  const { mediaStore } = useDependencies();
  return mediaStore ? getJournalService(mediaStore) : null;
}

export const useIsJournalAvailable = () => useJournalService() !== null;
