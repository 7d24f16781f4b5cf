/** Everything that premium opens. All other features are free. */
export const PREMIUM_FEATURES = ['planAfterFirstWeek', 'creator', 'video'];

const FREE_PLAN_WEEKS = 1;

/** `week` counts from 1. Any other week needs the 'planAfterFirstWeek' feature. */
export const isPlanWeekFree = (week) => week <= FREE_PLAN_WEEKS;

export function canUseFeature(feature, premiumStatus) {
  if (!PREMIUM_FEATURES.includes(feature)) {
    throw new RangeError(`feature must be one of ${PREMIUM_FEATURES.join(', ')}, got "${feature}"`);
  }
  return premiumStatus === 'active';
}
