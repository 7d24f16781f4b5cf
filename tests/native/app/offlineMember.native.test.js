import { screen } from '@testing-library/react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import { accountService } from '../../../apps/mobile/src/services/community/accountService';
import {
  expectText,
  launchApp,
  listModalTitles,
  openLink,
  pressControl,
  setUpPhoneApp,
} from '../support/phoneApp';
import { sessionService } from '../../../apps/mobile/src/services/sessions/sessionService';
import { buildSession } from '../../support/buildSession';
import { seedMember } from '../support/seedMember';

setUpPhoneApp(() => import('../../../dev'));

// The Firebase SDK is the real one. The preset's native networking module sends nothing.
beforeAll(() => {
  globalThis.XMLHttpRequest = XMLHttpRequest;
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
});
beforeEach(seedMember);

test.each([
  ['Community', 'community', 'Ben'],
  ['Community groups', 'community?tab=groups', 'Morning crew'],
  ['Group', 'groups/crew', 'Ben'],
  ['Group chat', 'groups/crew?tab=chat', 'Hello'],
  ['Group members', 'groups/crew?tab=members', 'ABCD2345'],
  ['CreateGroup', 'new-group', 'Create group'],
  ['Notifications', 'notifications', /Ben set a new max/],
])('opens the screen %s', async (_screenName, path, expectedText) => {
  await launchApp(path);

  expectText(expectedText);
});

test.each([
  ['Period', 'community', /^Period/],
  ['Country', 'community', /^Country/],
  ['Level', 'community', /^Level/],
  ['Ben', 'groups/crew?tab=chat', /Hello/],
  ['Ada', 'groups/crew?tab=members', /Ada/],
  ['Delete your account?', 'settings', 'Delete account'],
])('opens the modal "%s"', async (title, path, buttonName) => {
  await launchApp(path);

  await pressControl(buttonName);

  expect(listModalTitles()).toEqual([title]);
});

test('gets a confirmation once the sheet that asks for it has closed', async () => {
  await launchApp('groups/crew?tab=members');

  await pressControl(/Ben/);
  await pressControl('Remove from group');

  expect(listModalTitles()).toEqual(['Remove Ben?']);
});

test('is asked about the workouts of an earlier account', async () => {
  await sessionService.addSessions([buildSession()]);
  await accountService.setHistoryOwner('earlier-account');

  await launchApp();

  expect(listModalTitles()).toEqual(['Add this phone’s workouts?']);
});

test('gets the code from an invite link that starts the app', async () => {
  await launchApp('join/WXYZ6789');

  expect(screen.getByDisplayValue('WXYZ6789')).toBeOnTheScreen();
});

test('gets the code from an invite link while the app runs', async () => {
  await launchApp('settings');

  await openLink('join/WXYZ6789');

  expect(screen.getByDisplayValue('WXYZ6789')).toBeOnTheScreen();
});
