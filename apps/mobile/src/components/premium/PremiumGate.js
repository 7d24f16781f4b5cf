import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { usePremium } from '../../hooks/premium/usePremium';
import { Button, EmptyState, LoadingState, Screen } from '../ui';
import { BENEFITS } from './BenefitList';

/** Guards a screen that a link can open. Once shown, it stays, so that an expiry loses no edits. */
export function PremiumGate({ title, feature, children }) {
  const { isLoading, canUse, openPaywall } = usePremium();
  const [isUnlocked, setIsUnlocked] = useState(false);
  if (!isUnlocked && canUse(feature)) setIsUnlocked(true);

  if (isUnlocked) return children;
  const { headline, description } = BENEFITS[feature];
  return (
    <Screen title={title}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState icon={Lock} title={headline} message={description}>
          <Button label="Unlock with Premium" onPress={() => openPaywall(feature)} />
        </EmptyState>
      )}
    </Screen>
  );
}
