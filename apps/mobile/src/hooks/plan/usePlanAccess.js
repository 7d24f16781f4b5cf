import { isPlanWeekFree } from '../../domain/premium/features';
import { usePremium } from '../premium/usePremium';

const FEATURE = 'planAfterFirstWeek';

/** While the purchase is being checked, `canStart` and `isLocked` are both false. */
export function usePlanAccess(plan) {
  const { isLoading, canUse, openPaywall } = usePremium();
  const canStart = isPlanWeekFree(plan.week) || canUse(FEATURE);
  return { canStart, isLocked: !canStart && !isLoading, openPaywall: () => openPaywall(FEATURE) };
}
