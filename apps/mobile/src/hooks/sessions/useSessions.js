import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';

import { queryKeys } from '../../config/queryKeys';
import { sortNewestFirst, toSessionSummary } from '../../domain/sessions/session';
import { sessionService } from '../../services/sessions/sessionService';

const summariesQuery = {
  queryKey: queryKeys.sessions.summaries,
  queryFn: () => sessionService.listSummaries(),
  // A new session shifts every index, so a deep comparison would share nothing.
  structuralSharing: false,
};

/** Edits the cached list, which avoids reading every month again after a save or a deletion. */
async function updateCachedSummaries(queryClient, getNextSummaries) {
  // Waits for a read in progress, whose older result would otherwise replace the edit.
  await queryClient.prefetchQuery(summariesQuery);
  queryClient.setQueryData(
    summariesQuery.queryKey,
    (summaries) => summaries && getNextSummaries(summaries),
  );
}

/** Every session without its `sets` and `reps`, newest first. */
export const useSessionSummaries = () => useQuery(summariesQuery);

/** One whole session. The data is null when no session has `sessionId`. */
export function useSession(sessionId) {
  return useQuery({
    queryKey: queryKeys.sessions.detail(sessionId),
    queryFn: async ({ client }) => {
      const summaries = await client.fetchQuery(summariesQuery);
      const summary = summaries.find(({ id }) => id === sessionId);
      return summary ? sessionService.readSession(summary) : null;
    },
  });
}

export function useAddSession() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (session) => sessionService.addSessions([session]),
    onSuccess: (_addedSessions, session) => {
      queryClient.setQueryData(queryKeys.sessions.detail(session.id), session);
      return updateCachedSummaries(queryClient, (summaries) =>
        sortNewestFirst(unionBy(summaries, [toSessionSummary(session)], 'id')),
      );
    },
  });
}

export function useDeleteSession() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (session) => sessionService.deleteSession(session),
    onSuccess: (_result, session) => {
      queryClient.setQueryData(queryKeys.sessions.detail(session.id), null);
      return updateCachedSummaries(queryClient, (summaries) =>
        differenceBy(summaries, [session], 'id'),
      );
    },
    // The index may have been written before the failure.
    onError: () => queryClient.invalidateQueries({ queryKey: queryKeys.sessions.all }),
  });
}
