import { useHasBilling } from '../../hooks/premium/usePurchases';
import { Button, CompletionMark, Heading, HeroCard, Sheet } from '../ui';
import { BenefitList, BENEFITS } from './BenefitList';
import { NoBillingNotice } from './NoBillingNotice';
import { PurchasePanel } from './PurchasePanel';

const DEFAULT_HEADLINE = 'Make every rep count';

/** `feature` is the locked feature that the user asked for, if any. */
export function Paywall({ isVisible, feature, status, onPurchasePending, onClose }) {
  const hasBilling = useHasBilling();
  const isPremium = status === 'active';
  const offerHeadline = BENEFITS[feature]?.headline ?? DEFAULT_HEADLINE;
  return (
    <Sheet title="Upcurl Premium" isVisible={isVisible} onClose={onClose}>
      {isPremium && <CompletionMark />}
      <HeroCard paddingBottom="$md" gap="$sm">
        <Heading level={3} variant="title" aria-live="polite">
          {isPremium ? 'Premium is unlocked' : offerHeadline}
        </Heading>
        <BenefitList leadingFeature={feature} />
      </HeroCard>
      {!hasBilling && <NoBillingNotice />}
      {hasBilling && !isPremium && (
        <PurchasePanel status={status} onPurchasePending={onPurchasePending} />
      )}
      {isPremium && <Button label="Continue" onPress={onClose} />}
    </Sheet>
  );
}
