import { useMutation, useQueryClient } from '@tanstack/react-query';

import { moveToQuarantine } from '../../services/storage/recordStore';

export function useQuarantineRecord() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: moveToQuarantine,
    onSuccess: () =>
      queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' }),
  });
}
