import { useState } from 'react';

import { useIsShortWindow } from '../../hooks/app/useIsShortWindow';
import { useHasBilling } from '../../hooks/premium/usePurchases';
import { LegalDocument } from '../legal/LegalDocument';
import { Button, Column, CompletionMark, Heading, HeroCard, ScreenBody, SheetFrame } from '../ui';
import { BenefitList, BENEFITS } from './BenefitList';
import { NoBillingNotice } from './NoBillingNotice';
import { PurchasePanel } from './PurchasePanel';

const DEFAULT_HEADLINE = 'Make every rep count';

/** `feature` is the locked feature that the user asked for, if any. */
export function Paywall({ isVisible, feature, status, onPurchasePending, onClose }) {
  const hasBilling = useHasBilling();
  const isShortWindow = useIsShortWindow();
  const [legalDocument, setLegalDocument] = useState(null);
  const isPremium = status === 'active';
  const offerHeadline = BENEFITS[feature]?.headline ?? DEFAULT_HEADLINE;
  const benefitsCard = (
    <HeroCard paddingBottom="$md" gap="$sm">
      <Heading level={3} variant={isShortWindow ? 'heading' : 'title'} aria-live="polite">
        {isPremium ? 'Premium is unlocked' : offerHeadline}
      </Heading>
      <BenefitList leadingFeature={feature} />
    </HeroCard>
  );
  return (
    <SheetFrame
      title={legalDocument?.title ?? 'Upcurl Premium'}
      isVisible={isVisible}
      onClose={legalDocument ? () => setLegalDocument(null) : onClose}
    >
      {legalDocument && (
        <ScreenBody>
          <LegalDocument {...legalDocument} />
        </ScreenBody>
      )}
      {/* Stays mounted under a legal document, which keeps the chosen product. */}
      <Column display={legalDocument ? 'none' : 'flex'} flexShrink={1}>
        {hasBilling && !isPremium ? (
          <PurchasePanel
            header={benefitsCard}
            status={status}
            onPurchasePending={onPurchasePending}
            onOpenDocument={setLegalDocument}
          />
        ) : (
          <ScreenBody>
            {isPremium && <CompletionMark />}
            {benefitsCard}
            {isPremium ? <Button label="Continue" onPress={onClose} /> : <NoBillingNotice />}
          </ScreenBody>
        )}
      </Column>
    </SheetFrame>
  );
}
