import { format } from 'date-fns/format';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, Linking, Platform } from 'react-native';

import { colors } from '../../config/theme';
import { useToast } from '../../contexts/ToastContext';
import { usePremium } from '../../hooks/premium/usePremium';
import { useHasBilling, useRestorePurchases } from '../../hooks/premium/usePurchases';
import { NoBillingNotice } from '../premium/NoBillingNotice';
import { RestoreNotice } from '../premium/RestoreNotice';
import { Card, ListRow, Section } from '../ui';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

const STATUS_TEXTS = {
  none: 'Full plan, creator and video',
  pending: 'Purchase waiting for approval',
  active: 'Active',
  expired: 'Subscription ended',
  unknown: 'Couldn’t be checked with the store',
};

function describeStatus({ isLoading, isPremium, status, expiresAt }) {
  if (isLoading) return 'Checking…';
  return isPremium && expiresAt
    ? `Active · paid until ${format(expiresAt, 'd MMM yyyy')}`
    : STATUS_TEXTS[status];
}

function SubscriptionRows() {
  const premium = usePremium();
  const restoreMutation = useRestorePurchases();
  const showToast = useToast();

  function handleOpenPaywall() {
    // A purchase would outdate the result of an earlier restore.
    restoreMutation.reset();
    premium.openPaywall();
  }

  const handleManage = () =>
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() => showToast('The store couldn’t be opened.'));

  return (
    <>
      <Card variant="list">
        <ListRow
          icon={Crown}
          title="Upcurl Premium"
          subtitle={describeStatus(premium)}
          onPress={handleOpenPaywall}
        />
        {premium.isPremium && SUBSCRIPTIONS_URL && (
          <ListRow
            role="link"
            icon={CreditCard}
            title="Manage subscription"
            onPress={handleManage}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          trailing={
            restoreMutation.isPending && <ActivityIndicator aria-hidden color={colors.text} />
          }
          disabled={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate()}
        />
      </Card>
      <RestoreNotice restoreMutation={restoreMutation} />
    </>
  );
}

export function PremiumSection() {
  const hasBilling = useHasBilling();
  return (
    <Section title="Premium">{hasBilling ? <SubscriptionRows /> : <NoBillingNotice />}</Section>
  );
}
