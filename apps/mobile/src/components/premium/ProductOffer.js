import { useState } from 'react';

import { getSavingPercent } from '../../domain/premium/products';
import { Button, ChoiceGroup, Text } from '../ui';

const PERIOD_NAMES = { month: 'Monthly', year: 'Yearly' };

const formatPrice = ({ displayPrice, period }) => `${displayPrice} a ${period}`;

function toProductOption(product, _index, products) {
  const savingPercent = getSavingPercent(product, products);
  const periodName = PERIOD_NAMES[product.period];
  return {
    value: product.id,
    label: formatPrice(product),
    description: savingPercent > 0 ? `${periodName} · Save ${savingPercent}%` : periodName,
  };
}

/** The choice of `products`, the buy button and its renewal terms. `children` go above the button. */
export function ProductOffer({ products, isBuying, disabled, onBuy, children }) {
  const [selectedId, setSelectedId] = useState(null);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  return (
    <>
      <ChoiceGroup
        label="Subscription"
        options={products.map(toProductOption)}
        value={product.id}
        onChange={setSelectedId}
      />
      {children}
      <Button
        label={`Subscribe for ${formatPrice(product)}`}
        isLoading={isBuying}
        disabled={disabled}
        onPress={() => onBuy(product.id)}
      />
      <Text variant="caption" textAlign="center">
        Charged to your store account. Renews automatically at {formatPrice(product)} unless you
        cancel in the store at least 24 hours before the {product.period} ends.
      </Text>
    </>
  );
}
