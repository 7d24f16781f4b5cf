import { takePhoto } from '../../services/media/photoCamera';
import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';

export function useTakePhoto(sessionId) {
  const journalService = useJournalService();
  return useJournalMutation({
    mutationFn: () => journalService.captureItem(sessionId, 'photo', () => takePhoto(sessionId)),
  });
}
