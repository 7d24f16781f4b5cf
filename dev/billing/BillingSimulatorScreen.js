import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { SwitchRow } from '@upcurl/mobile/src/components/settings/SwitchRow';
import {
  Card,
  ListRow,
  Notice,
  PillGroup,
  QueryBoundary,
  Screen,
  Section,
} from '@upcurl/mobile/src/components/ui';
import { queryKeys } from '@upcurl/mobile/src/config/queryKeys';
import { usePremium } from '@upcurl/mobile/src/hooks/premium/usePremium';
import upperFirst from 'lodash/upperFirst';
import Store from 'lucide-react-native/icons/store';

import { billingStateSchema, INITIAL_BILLING_STATE } from './billingState';
import { localBilling } from './localBilling';

// Under the entitlement's key, so that one invalidation refreshes both.
const STATE_QUERY_KEY = [...queryKeys.premium.entitlement, 'simulator'];

const OUTCOME_OPTIONS = billingStateSchema.shape.nextOutcome.options.map((value) => ({
  value,
  label: upperFirst(value),
}));

function listStoreEvents({ entitlement, isOnDevice, pendingProductId }) {
  return [
    {
      title: 'Approve the pending purchase',
      disabled: !pendingProductId,
      applyEvent: () => localBilling.completePurchase(pendingProductId),
    },
    {
      title: 'Expire the subscription',
      disabled: !entitlement?.active,
      applyEvent: () =>
        localBilling.updateState({
          entitlement: { ...entitlement, active: false, expiresAt: Date.now() },
        }),
    },
    {
      title: 'Move to a new phone',
      subtitle: 'Hides the purchase until it’s restored',
      disabled: !entitlement || !isOnDevice,
      applyEvent: () => localBilling.updateState({ isOnDevice: false }),
    },
    { title: 'Reset the store', applyEvent: () => localBilling.updateState(INITIAL_BILLING_STATE) },
  ];
}

export function BillingSimulatorScreen() {
  const queryClient = useQueryClient();
  const { status, openPaywall } = usePremium();
  const stateQuery = useQuery({
    queryKey: STATE_QUERY_KEY,
    queryFn: () => localBilling.readState(),
    staleTime: 0,
  });
  const eventMutation = useMutation({
    mutationFn: (applyEvent) => applyEvent(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.premium.entitlement }),
  });

  const updateState = (changes) => eventMutation.mutate(() => localBilling.updateState(changes));

  return (
    <Screen title="Store simulator">
      {eventMutation.isError && <Notice isError message={eventMutation.error.message} />}
      <QueryBoundary queries={[stateQuery]} errorMessage="The simulated store couldn’t be read.">
        {(state) => (
          <>
            <Card variant="list">
              <ListRow
                title="Open the Paywall"
                subtitle={`Premium status: ${status}`}
                onPress={() => openPaywall()}
              />
              <SwitchRow
                title="Store is reachable"
                value={state.isStoreReachable}
                onChange={(isStoreReachable) => updateState({ isStoreReachable })}
              />
            </Card>
            <Section title="Next purchase">
              <PillGroup
                label="Next purchase"
                options={OUTCOME_OPTIONS}
                value={state.nextOutcome}
                onChange={(nextOutcome) => updateState({ nextOutcome })}
              />
            </Section>
            <Section title="Store events">
              <Card variant="list">
                {listStoreEvents(state).map(({ applyEvent, ...rowProps }) => (
                  <ListRow
                    key={rowProps.title}
                    trailing={null}
                    onPress={() => eventMutation.mutate(applyEvent)}
                    {...rowProps}
                  />
                ))}
              </Card>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

export const billingSimulatorRoute = {
  name: 'BillingSimulator',
  path: 'dev/billing',
  title: 'Store simulator',
  icon: Store,
  component: BillingSimulatorScreen,
};
