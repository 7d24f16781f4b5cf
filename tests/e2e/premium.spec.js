import { PaywallPage } from './pages/PaywallPage';
import { expectAccessible } from './support/accessibility';
import { ACTIVE_ENTITLEMENT } from './support/billingRecords';
import { test as baseTest, expect } from './support/fixtures';

const NOW = new Date('2027-01-08T12:00:00');
const HOUR_MS = 3_600_000;

const test = baseTest.extend({
  paywall: ({ app }, provideFixture) => provideFixture(new PaywallPage(app.page)),
});

test('acceptance 5: the creator opens the Paywall for a guest without a purchase', async ({
  app,
  page,
  paywall,
}) => {
  await app.open();
  await app.getButton('Choose a workout').click();

  await page.getByRole('button', { name: 'Create workout' }).click();

  await expect(paywall.sheet.getByRole('radio')).toHaveText([/\$29\.99 a year/, /\$4\.99 a month/]);
  await expect(paywall.sheet).toContainText('Renews automatically at $29.99 a year');
  await expectAccessible(page);
});

test('a purchase unlocks premium for the chosen period', async ({ app, page, paywall }) => {
  await page.clock.install({ time: NOW });
  await paywall.openFromSettings();

  await page.getByRole('radio', { name: '$4.99 a month' }).click();
  await paywall.subscribeButton.click();
  await app.answerDialog('Continue');

  await expect(paywall.settingsRow).toContainText('Active · paid until 8 Feb 2027');
});

test('a small phone shows Subscribe without scrolling', async ({ page, paywall }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await paywall.openFromSettings();
  await expect(paywall.subscribeButton).toBeInViewport({ ratio: 1 });
});

test('a cancelled purchase says that nothing was charged', async ({ paywall }) => {
  await paywall.openFromSettings({ nextOutcome: 'cancelled' });

  await paywall.subscribeButton.click();

  await expect(paywall.sheet.getByRole('status')).toHaveText(
    'Purchase cancelled. You weren’t charged.',
  );
});

test('a pending purchase unlocks premium when the store approves it', async ({ page, paywall }) => {
  await page.clock.install({ time: NOW });
  await paywall.openFromSettings({ nextOutcome: 'pending' });
  await paywall.subscribeButton.click();
  await expect(paywall.sheet).toContainText('waiting for approval');

  await paywall.replaceBillingState({ entitlement: ACTIVE_ENTITLEMENT });
  await page.clock.fastForward(3000);

  await expect(paywall.unlockedHeading).toBeVisible();
});

test('a subscription expires while the app is open', async ({ page, paywall }) => {
  await page.clock.install({ time: NOW });
  await paywall.openFromSettings({
    entitlement: { ...ACTIVE_ENTITLEMENT, expiresAt: NOW.getTime() + HOUR_MS },
  });
  await expect(paywall.unlockedHeading).toBeVisible();

  await page.clock.fastForward(HOUR_MS);

  await expect(paywall.sheet).toContainText('Your subscription has ended.');
});

test('restoring brings a purchase to a new phone', async ({ app, paywall }) => {
  await paywall.openFromSettings({ entitlement: ACTIVE_ENTITLEMENT, isOnDevice: false });

  await app.answerDialog('Restore purchases');

  await expect(paywall.unlockedHeading).toBeVisible();
});

test('restoring from Settings says when there is no purchase', async ({ app }) => {
  await app.open({ path: '/settings' });

  await app.getButton('Restore purchases').click();

  await expect(app.getText('No active subscription was found')).toBeVisible();
});

test('closing the terms returns to the Paywall', async ({ app, page, paywall }) => {
  await paywall.openFromSettings();

  await app.answerDialog('Terms of use');
  await expect(page.getByRole('dialog', { name: 'Terms of use' })).toContainText('Your health');
  await expectAccessible(page);
  await app.answerDialog('Close');

  await expect(paywall.subscribeButton).toBeVisible();
});

test('the store simulator expires a subscription', async ({ app, page }) => {
  await app.open({ path: '/settings', isPremium: true });
  await app.getButton('Store simulator').click();

  await app.getButton('Expire the subscription').click();

  await expect(app.getText('Premium status: expired')).toBeVisible();
  await expectAccessible(page);
});

test.describe('store errors', () => {
  test.use({ expectedErrors: /Simulated/ });

  test('a failed purchase is reported', async ({ paywall }) => {
    await paywall.openFromSettings({ nextOutcome: 'failed' });

    await paywall.subscribeButton.click();

    await expect(paywall.sheet.getByRole('alert')).toContainText('The purchase didn’t go through.');
  });

  test('products load on a retry after an outage', async ({ app, paywall }) => {
    await paywall.openFromSettings({ isStoreReachable: false });
    await expect(paywall.sheet).toContainText('The store couldn’t be reached.');

    await paywall.replaceBillingState({ isStoreReachable: true });
    await app.answerDialog('Try again');

    await expect(paywall.subscribeButton).toBeVisible();
  });
});
