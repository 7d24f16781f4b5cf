import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';

/** The photos and clips that were taken but could not be saved, as `{ sessionId, kind }`. */
export function useUnsavedCaptures() {
  const journalService = useJournalService();
  return useQuery({
    queryKey: queryKeys.journal.unsavedCaptures,
    queryFn: () => journalService.listUnsavedCaptures(),
  });
}

export function useRetryUnsavedCaptures() {
  const journalService = useJournalService();
  return useJournalMutation({ mutationFn: () => journalService.retryUnsavedCaptures() });
}
