import { useCallback } from 'react';

import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';
import { useMediaItems } from './useMediaItems';

/** The photos and clips of one workout, newest first. */
export function useSessionMedia(sessionId) {
  return useMediaItems(
    useCallback((items) => items.filter((item) => item.sessionId === sessionId), [sessionId]),
  );
}

/** A mutation that takes the id of a discarded or deleted workout. */
export function useDeleteSessionMedia() {
  const journalService = useJournalService();
  return useJournalMutation({
    mutationFn: async (sessionId) => journalService?.deleteSessionItems(sessionId),
  });
}
