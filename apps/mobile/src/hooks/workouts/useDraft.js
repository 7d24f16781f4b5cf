import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { hasResult } from '../../domain/workouts/workoutRun';
import { draftService } from '../../services/workouts/draftService';
import { logger } from '../../utils/logger';

export const draftQuery = {
  queryKey: queryKeys.draft,
  queryFn: () => draftService.readDraft(),
  // While storage refuses writes, the cache holds the only copy.
  gcTime: Infinity,
  structuralSharing: false,
};

/** The run that has been started and not yet saved or discarded, or null. */
export const useDraft = () => useQuery(draftQuery);

export function useDraftWriter() {
  const queryClient = useQueryClient();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const writeDraft = useCallback(
    async (run) => {
      queryClient.setQueryData(queryKeys.draft, run);
      if (!hasResult(run)) return;
      try {
        await draftService.writeDraft(run);
        setHasWriteFailed(false);
      } catch (error) {
        logger.error(`Writing the draft of run ${run.id} failed`, error);
        setHasWriteFailed(true);
      }
    },
    [queryClient],
  );

  return { writeDraft, hasWriteFailed };
}

/** The draft as it was when the screen opened, or null. Later changes do not render the screen. */
export function useInitialDraft() {
  const queryClient = useQueryClient();
  const [draft] = useState(() => queryClient.getQueryData(queryKeys.draft) ?? null);
  return draft;
}
