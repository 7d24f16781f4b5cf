import { useContext } from 'react';

import { PremiumContext } from '../../contexts/PremiumContext';

/**
 * Returns `{ isLoading, isPremium, canUse(feature), openPaywall(feature) }`, and for display also
 * `status` ('unknown', 'none', 'pending', 'active' or 'expired') and `expiresAt`.
 */
export const usePremium = () => useContext(PremiumContext);
