import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';

/** Every photo and clip, newest first. `select` narrows the list. */
export function useMediaItems(select) {
  const journalService = useJournalService();
  return useQuery({
    queryKey: queryKeys.journal.items,
    queryFn: () => journalService?.listItems() ?? [],
    // A new item shifts every index, so a deep comparison would share nothing.
    structuralSharing: false,
    select,
  });
}

export function useDeleteMediaItem() {
  const journalService = useJournalService();
  return useJournalMutation({ mutationFn: (mediaId) => journalService.deleteItem(mediaId) });
}
