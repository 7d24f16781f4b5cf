import { useState } from 'react';

import { useToast } from '../../contexts/ToastContext';
import { MAX_CLIP_SECONDS } from '../../domain/journal/mediaItem';
import { StorageFullError } from '../../services/media/mediaStore';
import { useJournalMutation } from './useJournalMutation';
import { useJournalService } from './useJournalService';

const SAVED_MESSAGES = {
  stopped: 'Clip saved to your journal.',
  maxDuration: `Clip saved. A clip lasts up to ${MAX_CLIP_SECONDS} seconds.`,
  storageFull: 'Storage is full, so recording stopped. The clip so far is saved.',
};
const STORAGE_FULL_MESSAGE = 'Storage is full. Free some space to save clips.';
const FAILURE_MESSAGE = 'That clip couldn’t be saved.';

/** `startedAt` is the time at which the current recording began, or null when there is none. */
export function useRecordClip(cameraRef, sessionId) {
  const journalService = useJournalService();
  const showToast = useToast();
  const [startedAt, setStartedAt] = useState(null);

  async function recordClip() {
    setStartedAt(Date.now());
    try {
      return await cameraRef.current.recordClip({ maxDurationSec: MAX_CLIP_SECONDS });
    } finally {
      setStartedAt(null);
    }
  }

  // These callbacks also run after the Counter unmounts, unlike those passed to `mutate`.
  const clipMutation = useJournalMutation({
    mutationFn: async () => {
      const recording = recordClip();
      const getFile = async () => (await recording).file;
      const item = await journalService.captureItem(sessionId, 'video', getFile);
      return { item, stopReason: (await recording).stopReason };
    },
    onSuccess: ({ item, stopReason }) => {
      if (item) showToast(SAVED_MESSAGES[stopReason]);
    },
    onError: (error) =>
      showToast(error instanceof StorageFullError ? STORAGE_FULL_MESSAGE : FAILURE_MESSAGE),
  });

  return {
    startedAt,
    isPending: clipMutation.isPending,
    startClip: () => clipMutation.mutate(),
    stopClip: () => cameraRef.current?.stopClip(),
  };
}
