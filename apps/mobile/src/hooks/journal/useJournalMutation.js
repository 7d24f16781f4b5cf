import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { StorageFullError } from '../../services/media/mediaStore';
import { CameraDeniedError, UnreadablePhotoError } from '../../services/media/photoCamera';

const EXPECTED_ERROR_TYPES = [StorageFullError, CameraDeniedError, UnreadablePhotoError];

const isExpectedError = (error) => EXPECTED_ERROR_TYPES.some((type) => error instanceof type);

/** A mutation that refreshes the journal's lists, also after a failure that changed only a part. */
export function useJournalMutation(mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    ...mutationOptions,
    meta: { isExpectedError },
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.journal.lists }),
  });
}
