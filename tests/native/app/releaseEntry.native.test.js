import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { planService } from '../../../apps/mobile/src/services/plan/planService';
import { settingsService } from '../../../apps/mobile/src/services/profile/settingsService';
import { sessionService } from '../../../apps/mobile/src/services/sessions/sessionService';
import { localBilling } from '../../../dev/billing/localBilling';
import { buildPlan } from '../../support/buildPlan';
import { buildSession } from '../../support/buildSession';
import {
  launchApp,
  listModalTitles,
  pressAndroidBack,
  pressControl,
  settleApp,
  setUpPhoneApp,
} from '../support/phoneApp';

const SESSION = buildSession();

setUpPhoneApp(() => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  return import('../../../apps/mobile');
});

beforeEach(async () => {
  await sessionService.addSessions([SESSION]);
  await planService.writePlan(buildPlan({ week: 2 }));
  // A purchase that the dev entry stored must unlock nothing.
  await localBilling.completePurchase('premium.yearly');
});

test.each([
  ['Settings', /has no purchases/, 'settings'],
  ['Settings', /has no community/, 'settings'],
  ['Journal', /can’t store photos or clips/, 'journal'],
  ['SessionDetail', /can’t store photos or clips/, `history/${SESSION.id}`],
  ['Community', /has no community/, 'community'],
  ['SignIn', /has no community/, 'sign-in'],
  ['CreateGroup', /has no community/, 'new-group'],
  ['JoinGroup', /has no community/, 'join/ABCD2345'],
  ['Group', /has no community/, 'groups/crew'],
  ['Notifications', /has no community/, 'notifications'],
])('%s says that the build %s', async (_routeName, expectedText, path) => {
  await launchApp(path);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['plan', 'Unlock week 2'],
  ['workouts', /Create workout/],
  ['creator', 'Unlock with Premium'],
])('the link "%s" leads to a Paywall that sells nothing', async (path, buttonName) => {
  await launchApp(path);

  await pressControl(buttonName);

  expect(screen.getByText(/has no purchases/)).toBeOnTheScreen();
});

describe('a screen reader', () => {
  test('finds a tab by a role that its platform has', async () => {
    await launchApp();

    const role = Platform.select({ ios: 'button', android: 'tab' });
    expect(screen.getByRole(role, { name: 'Home' })).toBeSelected();
  });

  test("speaks a form's error", async () => {
    await launchApp('settings/profile');
    fireEvent.changeText(screen.getByLabelText('Display name'), '');

    await pressControl('Save profile');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringContaining('Not saved yet'),
      { queue: true },
    );
  });

  test("closes a sheet with its platform's escape gesture", async () => {
    await launchApp('settings');
    await pressControl(/^Level/);

    const eventName = Platform.select({ ios: 'accessibilityEscape', android: 'requestClose' });
    fireEvent(screen.getByLabelText('Close'), eventName);
    await settleApp();

    expect(listModalTitles()).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('returns to the previous onboarding step', async () => {
      await settingsService.updateSettings({ hasOnboarded: false });
      await launchApp();
      await pressControl('Get started');

      await pressAndroidBack();

      expect(screen.getByText('Get started')).toBeOnTheScreen();
    });

    test('leads from an invite link to Home', async () => {
      await launchApp('join/ABCD2345');

      await pressAndroidBack();

      expect(screen.getByText('Last workout')).toBeOnTheScreen();
    });

    test('asks before it discards typed text', async () => {
      await launchApp('settings/profile');
      fireEvent.changeText(screen.getByLabelText('Display name'), 'Ada');

      await pressAndroidBack();

      expect(listModalTitles()).toEqual(['Discard your changes?']);
    });
  });
}
