import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { communityCache } from '../../services/community/communityCache';
import { logger } from '../../utils/logger';
import { useUserId } from './useAccount';
import { useSubscription } from './useSubscription';

async function readCachedData({ client, queryKey }) {
  const cachedData = await communityCache.readQuery(queryKey);
  // The listener may have delivered newer data during the read.
  return client.getQueryData(queryKey) ?? cachedData ?? null;
}

export function logListenerError(error) {
  // A sign-out or a removal from a group revokes access just before the listener is stopped.
  if (error.code !== 'permission-denied') logger.error('Firestore listener failed', error);
}

/**
 * A query that starts from the device's cached copy and is then fed by `watch(backend, observer)`.
 * `inputs` lists what `watch` depends on besides `queryKey`. The result suits QueryBoundary.
 */
export function useLiveQuery(queryKey, watch, inputs) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const { data } = useQuery({ queryKey, queryFn: readCachedData, enabled: userId !== null });

  const subscriptionHash = hashKey([queryKey, inputs, retryCount]);
  const error = failure?.subscriptionHash === subscriptionHash ? failure.error : null;

  function handleData(nextData) {
    setFailure(null);
    const previousData = queryClient.getQueryData(queryKey);
    // setQueryData returns the previous object when the contents are equal.
    if (queryClient.setQueryData(queryKey, nextData) === previousData) return;
    communityCache
      .writeQuery(queryKey, queryClient)
      .catch((cacheError) => logger.error('Caching community data failed', cacheError));
  }

  function handleError(listenerError) {
    logListenerError(listenerError);
    setFailure({ subscriptionHash, error: listenerError });
  }

  const observer = { onData: handleData, onError: handleError };
  const subscriptionRef = useSubscription(watch, observer, subscriptionHash);
  const loadMore = useCallback(() => subscriptionRef.current?.loadMore(), [subscriptionRef]);

  return {
    // A failed listener has stopped, so its data must not pass for live.
    data: error || data === null ? undefined : data,
    error,
    isError: error !== null,
    loadMore,
    refetch: () => setRetryCount(retryCount + 1),
  };
}
