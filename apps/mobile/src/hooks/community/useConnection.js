import { skipToken, useIsFetching, useQuery, useQueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { queryKeys } from '../../config/queryKeys';
import { isConnectionError } from '../../domain/community/errorMessages';
import { useUserId } from './useAccount';
import { useBackendMutation } from './useBackendMutation';
import { logListenerError } from './useLiveQuery';
import { useSubscription } from './useSubscription';

const RECONNECT_INTERVAL_MS = 15_000;

export const useAreListenersOffline = () =>
  useQuery({ queryKey: queryKeys.community.isConnected, queryFn: skipToken }).data === false;

const isRetryingConnection = ({ state }) => isConnectionError(state.fetchFailureReason);

/**
 * Whether Firestore is unreachable, which the phone's network state alone cannot tell. A network that
 * stops carrying traffic raises no event, so a failed request can be the first sign.
 */
export function useIsOffline() {
  const retryingQueryCount = useIsFetching({
    queryKey: queryKeys.community.all,
    predicate: isRetryingConnection,
  });
  return useAreListenersOffline() || retryingQueryCount > 0;
}

export const useReconnect = () => useBackendMutation((backend) => backend.reconnect()).mutate;

/** Feeds `useIsOffline`, and reconnects sooner than the SDK's own backoff would. */
export function useConnectionMonitor() {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const isOffline = useIsOffline();
  const reconnect = useReconnect();

  useSubscription((backend, observer) => backend.watchConnection(userId, observer), {
    onData: (isConnected) => queryClient.setQueryData(queryKeys.community.isConnected, isConnected),
    onError: logListenerError,
  });

  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      // Without a network the attempt fails at once, which is how the SDK learns of the loss.
      if (isOffline || !isConnected) reconnect();
    });
    return () => subscription.remove();
  }, [isOffline, reconnect]);

  useEffect(() => {
    if (!isOffline) return undefined;
    const intervalId = setInterval(() => reconnect(), RECONNECT_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => reconnect());
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isOffline, reconnect]);
}
