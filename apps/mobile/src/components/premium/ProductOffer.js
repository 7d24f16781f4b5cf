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

export function ProductChoice({ products, selectedProduct, onSelect }) {
  return (
    <>
      <ChoiceGroup
        label="Subscription"
        options={products.map(toProductOption)}
        value={selectedProduct.id}
        onChange={onSelect}
      />
      <Text variant="caption" textAlign="center">
        Charged to your store account. To stop it renewing, cancel in the store at least 24 hours
        before the {selectedProduct.period} ends.
      </Text>
    </>
  );
}

export function SubscribeButton({ product, ...buttonProps }) {
  return (
    <>
      <Button label={`Subscribe for ${formatPrice(product)}`} {...buttonProps} />
      <Text variant="caption" textAlign="center">
        Renews automatically at {formatPrice(product)}.
      </Text>
    </>
  );
}
