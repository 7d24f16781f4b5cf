import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation whose `mutationFn` resolves with the new data of the query at `queryKey`. */
export function useRecordMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (data) => queryClient.setQueryData(queryKey, data) });
}
