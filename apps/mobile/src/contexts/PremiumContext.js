import { createContext, useMemo, useState } from 'react';

import { Paywall } from '../components/premium/Paywall';
import { canUseFeature } from '../domain/premium/features';
import { useEntitlement } from '../hooks/premium/useEntitlement';

export const PremiumContext = createContext(null);

export function PremiumProvider({ children }) {
  const [paywall, setPaywall] = useState({ isVisible: false, feature: undefined });
  const [isPurchasePending, setIsPurchasePending] = useState(false);
  const { isLoading, status: storeStatus, expiresAt } = useEntitlement({ isPurchasePending });

  if (isPurchasePending && storeStatus === 'active') setIsPurchasePending(false);
  const status = isPurchasePending ? 'pending' : storeStatus;

  const premium = useMemo(
    () => ({
      isLoading,
      status,
      expiresAt,
      isPremium: status === 'active',
      canUse: (feature) => canUseFeature(feature, status),
      openPaywall: (feature) => setPaywall({ isVisible: true, feature }),
    }),
    [isLoading, status, expiresAt],
  );

  return (
    <PremiumContext value={premium}>
      {children}
      <Paywall
        {...paywall}
        status={status}
        onPurchasePending={() => setIsPurchasePending(true)}
        onClose={() => setPaywall({ ...paywall, isVisible: false })}
      />
    </PremiumContext>
  );
}
