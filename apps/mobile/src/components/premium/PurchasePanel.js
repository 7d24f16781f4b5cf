import { useState } from 'react';

import { useBuyProduct, useProducts, useRestorePurchases } from '../../hooks/premium/usePurchases';
import { LegalLinks } from '../legal/LegalLinks';
import {
  Button,
  Column,
  LoadingState,
  Notice,
  QueryBoundary,
  ScreenBody,
  ScreenFooter,
} from '../ui';
import { ProductChoice, SubscribeButton } from './ProductOffer';
import { RestoreNotice } from './RestoreNotice';

const LOADING_CARD_HEIGHTS = [76, 76];

const STATUS_MESSAGES = {
  pending:
    'Your purchase is waiting for approval. Premium unlocks as soon as the store confirms it.',
  expired: 'Your subscription has ended. Everything you made with it is still here.',
  unknown: 'Your subscription couldn’t be checked. If you have one, restore your purchases.',
};

function PurchaseNotice({ buyMutation, status }) {
  if (buyMutation.isError) {
    return (
      <Notice
        isError
        message="The purchase didn’t go through. Check your connection and payment method, then try again."
      />
    );
  }
  const message =
    buyMutation.data === 'cancelled'
      ? 'Purchase cancelled. You weren’t charged.'
      : STATUS_MESSAGES[status];
  return message ? <Notice message={message} /> : null;
}

/** The body and the pinned footer of the Paywall while it sells. */
export function PurchasePanel({ header, status, onPurchasePending, onOpenDocument }) {
  const productsQuery = useProducts();
  const buyMutation = useBuyProduct({ onPurchasePending });
  const restoreMutation = useRestorePurchases();
  const [selectedId, setSelectedId] = useState(null);

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

  function handleBuy() {
    restoreMutation.reset();
    buyMutation.mutate(selectedProduct.id);
  }

  function handleRestore() {
    buyMutation.reset();
    restoreMutation.mutate();
  }

  return (
    <>
      <ScreenBody>
        {header}
        <QueryBoundary
          queries={[productsQuery]}
          errorMessage="The store couldn’t be reached. Check your connection."
          loading={<LoadingState cardHeights={LOADING_CARD_HEIGHTS} />}
        >
          {() => (
            <ProductChoice
              products={products}
              selectedProduct={selectedProduct}
              onSelect={setSelectedId}
            />
          )}
        </QueryBoundary>
        <RestoreNotice restoreMutation={restoreMutation} />
        <Column>
          <Button
            label="Restore purchases"
            variant="plain"
            isCompact
            isLoading={restoreMutation.isPending}
            disabled={buyMutation.isPending}
            onPress={handleRestore}
          />
          <LegalLinks onOpenDocument={onOpenDocument} />
        </Column>
      </ScreenBody>
      {selectedProduct && (
        <ScreenFooter>
          <PurchaseNotice buyMutation={buyMutation} status={status} />
          <SubscribeButton
            product={selectedProduct}
            isLoading={buyMutation.isPending}
            disabled={restoreMutation.isPending}
            onPress={handleBuy}
          />
        </ScreenFooter>
      )}
    </>
  );
}
