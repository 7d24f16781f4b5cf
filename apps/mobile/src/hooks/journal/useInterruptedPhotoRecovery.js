import { useEffect } from 'react';

import { claimInterruptedPhoto } from '../../services/media/photoCamera';
import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';

/** At launch, saves a photo that the system camera took after Android had destroyed the app. */
export function useInterruptedPhotoRecovery() {
  const journalService = useJournalService();
  const { mutate: recoverPhoto } = useJournalMutation({
    mutationFn: async () => {
      const photo = await claimInterruptedPhoto();
      if (photo) await journalService.captureItem(photo.sessionId, 'photo', () => photo.file);
    },
  });

  useEffect(() => {
    if (journalService) recoverPhoto();
  }, [journalService, recoverPhoto]);
}
