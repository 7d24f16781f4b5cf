import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { AppProviders } from '../components/app/AppProviders';
import { PremiumSection } from '../components/settings/PremiumSection';
import { Button } from '../components/ui';
import { usePremium } from '../hooks/premium/usePremium';
import { DEFAULT_DEPENDENCIES } from './DependenciesContext';

jest.mock('../utils/logger');

const ENTITLEMENT = { active: true, productId: 'yearly', expiresAt: null };

function VideoButton() {
  const { canUse, openPaywall } = usePremium();
  return (
    <Button label={canUse('video') ? 'Unlocked' : 'Locked'} onPress={() => openPaywall('video')} />
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderWithBilling(billing) {
  render(
    <AppProviders dependencies={{ ...DEFAULT_DEPENDENCIES, billing }}>
      <VideoButton />
      {billing && <PremiumSection />}
    </AppProviders>,
  );
  await advanceTime(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('without Billing, a feature stays locked and the Paywall says why', async () => {
  // react-native-modal uses InteractionManager, which logs a deprecation warning.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await renderWithBilling(null);

  fireEvent.press(screen.getByText('Locked'));

  expect(screen.getByText(/This build of Upcurl has no purchases/)).toBeOnTheScreen();
});

test('a purchase approved in the background takes effect on return', async () => {
  const getEntitlement = jest.fn().mockResolvedValueOnce(null).mockResolvedValue(ENTITLEMENT);
  await renderWithBilling({ getEntitlement });
  expect(screen.getByText('Locked')).toBeOnTheScreen();

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await advanceTime(1);

  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

test.each([
  [120_000, 'Unlocked'],
  [30_000, 'Locked'],
])(
  'after a minute of failed reads, an entitlement of %d ms is %s',
  async (lifetimeMs, expected) => {
    const getEntitlement = jest
      .fn()
      .mockResolvedValueOnce({ ...ENTITLEMENT, expiresAt: Date.now() + lifetimeMs })
      .mockRejectedValue(new Error('Billing is unavailable'));
    await renderWithBilling({ getEntitlement });

    await advanceTime(61_000);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a failed first read is shown as unchecked, not as no purchase', async () => {
  await renderWithBilling({
    getEntitlement: () => Promise.reject(new Error('Billing is unavailable')),
  });

  expect(screen.getByText('Couldn’t be checked with the store')).toBeOnTheScreen();
});

test("a subscriber can open the store's subscriptions page", async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderWithBilling({ getEntitlement: async () => ENTITLEMENT });

  fireEvent.press(screen.getByText('Manage subscription'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
