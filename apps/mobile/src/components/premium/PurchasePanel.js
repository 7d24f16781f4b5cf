import { useBuyProduct, useProducts, useRestorePurchases } from '../../hooks/premium/usePurchases';
import { LegalLinks } from '../legal/LegalLinks';
import { Button, Column, LoadingState, Notice, QueryBoundary } from '../ui';
import { ProductOffer } from './ProductOffer';
import { RestoreNotice } from './RestoreNotice';

const LOADING_CARD_HEIGHTS = [76, 76, 56];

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

export function PurchasePanel({ status, onPurchasePending }) {
  const productsQuery = useProducts();
  const buyMutation = useBuyProduct({ onPurchasePending });
  const restoreMutation = useRestorePurchases();

  function handleBuy(productId) {
    restoreMutation.reset();
    buyMutation.mutate(productId);
  }

  function handleRestore() {
    buyMutation.reset();
    restoreMutation.mutate();
  }

  return (
    <Column gap="$md">
      <QueryBoundary
        queries={[productsQuery]}
        errorMessage="The store couldn’t be reached. Check your connection."
        loading={<LoadingState cardHeights={LOADING_CARD_HEIGHTS} />}
      >
        {(products) => (
          <ProductOffer
            products={products}
            isBuying={buyMutation.isPending}
            disabled={restoreMutation.isPending}
            onBuy={handleBuy}
          >
            <PurchaseNotice buyMutation={buyMutation} status={status} />
          </ProductOffer>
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
        <LegalLinks />
      </Column>
    </Column>
  );
}
