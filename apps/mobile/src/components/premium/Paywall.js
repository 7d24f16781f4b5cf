import { useHasBilling } from '../../hooks/premium/usePurchases';
import { Button, Heading, Sheet } from '../ui';
import { BenefitList, BENEFITS } from './BenefitList';
import { NoBillingNotice } from './NoBillingNotice';
import { PurchasePanel } from './PurchasePanel';

const DEFAULT_HEADLINE = 'Get more from every rep';

/** `feature` is the locked feature that the user asked for, if any. */
export function Paywall({ isVisible, feature, status, onPurchasePending, onClose }) {
  const hasBilling = useHasBilling();
  const isPremium = status === 'active';
  const offerHeadline = BENEFITS[feature]?.headline ?? DEFAULT_HEADLINE;
  return (
    <Sheet title="Upcurl Premium" isVisible={isVisible} onClose={onClose}>
      <Heading level={3} variant="title" aria-live="polite">
        {isPremium ? 'Premium is unlocked' : offerHeadline}
      </Heading>
      <BenefitList leadingFeature={feature} />
      {!hasBilling && <NoBillingNotice />}
      {hasBilling && !isPremium && (
        <PurchasePanel status={status} onPurchasePending={onPurchasePending} />
      )}
      {isPremium && <Button label="Continue" onPress={onClose} />}
    </Sheet>
  );
}
