import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { queryKeys } from '../../config/queryKeys';
import { useDependencies } from '../../contexts/DependenciesContext';
import { getPremiumStatus, getRefreshDelayMs } from '../../domain/premium/entitlement';
import { readEntitlement } from '../../services/billing/billing';

// A failed read advances this time too, so that a cached entitlement still expires.
const getLastReadTime = ({ dataUpdatedAt, errorUpdatedAt }) =>
  Math.max(dataUpdatedAt, errorUpdatedAt);

/** Keeps the entitlement current. PremiumProvider mounts it once; screens call `usePremium`. */
export function useEntitlement({ isPurchasePending }) {
  const { billing } = useDependencies();
  const entitlementQuery = useQuery({
    queryKey: queryKeys.premium.entitlement,
    queryFn: () => (billing ? readEntitlement(billing) : null),
    refetchInterval: ({ state }) =>
      billing !== null &&
      getRefreshDelayMs({
        entitlement: state.data,
        isPurchasePending,
        now: getLastReadTime(state),
      }),
  });
  const { data: entitlement, isFetched, refetch } = entitlementQuery;

  useEffect(() => {
    // Timers do not run in the background, and subscriptions are managed outside the app.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return {
    isLoading: !isFetched,
    status: getPremiumStatus(entitlement, getLastReadTime(entitlementQuery)),
    expiresAt: entitlement?.expiresAt ?? null,
  };
}
