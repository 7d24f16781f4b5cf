import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useDependencies } from '../../contexts/DependenciesContext';
import { loadBackend } from '../../services/community/backend';
import { useUserId } from './useAccount';
import { useAreListenersOffline } from './useConnection';

export const SYNC_RETRY_DELAY_MS = 4000;

/** Calls `run(backend)` until it succeeds, and again when `inputs` or the connection change. */
export function useSyncTask({ name, inputs, run, ...queryOptions }) {
  const { firebase } = useDependencies();
  const userId = useUserId();
  const isOffline = useAreListenersOffline();
  useQuery({
    queryKey: queryKeys.community.syncTask(userId, name, { inputs, isOffline }),
    queryFn: async ({ signal }) => {
      const backend = await loadBackend(firebase);
      await run(backend);
      // The server has just answered, so the listeners need not wait for their next attempt.
      if (isOffline && !signal.aborted) await backend.reconnect();
      return null;
    },
    retry: true,
    retryDelay: SYNC_RETRY_DELAY_MS,
    gcTime: 0,
    ...queryOptions,
  });
}
