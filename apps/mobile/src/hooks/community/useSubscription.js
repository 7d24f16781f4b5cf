import { useEffect, useEffectEvent, useRef } from 'react';

import { useDependencies } from '../../contexts/DependenciesContext';
import { subscribeToBackend } from '../../services/community/backend';
import { useUserId } from './useAccount';

/**
 * Keeps `watch(backend, observer)` subscribed while a member is signed in, and resubscribes when
 * `subscriptionKey` changes. Returns a ref to the subscription.
 */
export function useSubscription(watch, observer, subscriptionKey) {
  const { firebase } = useDependencies();
  const userId = useUserId();
  const subscriptionRef = useRef(null);

  const subscribe = useEffectEvent(() => subscribeToBackend(firebase, watch, observer));

  useEffect(() => {
    if (!userId) return undefined;
    subscriptionRef.current = subscribe();
    return subscriptionRef.current.unsubscribe;
  }, [userId, subscriptionKey]);

  return subscriptionRef;
}
