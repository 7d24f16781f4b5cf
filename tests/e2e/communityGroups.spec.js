import times from 'lodash/times';

import { buildMember, seedAccount, seedGroup } from '../../dev/seed/emulatorData';
import { expectAccessible } from './support/accessibility';
import { COLD_START_TIMEOUT, expect, seedGroupOfTwo, test } from './support/communityFixtures';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{8}$/;

test("a new group's invite link adds a guest, across their sign-in", async ({
  app,
  secondApp,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAs(await seedAccount(), { path: '/community?tab=groups' });
  await app.getButton('New group').click();
  await expect(app.getField('Group name')).toBeVisible();
  await expectAccessible(page);
  await app.submitForm({ 'Group name': 'Night owls' }, 'Create group');
  await app.getButton('Share invite').click(COLD_START_TIMEOUT);
  await expect(app.getText('Invite copied.')).toBeVisible();
  const invite = await page.evaluate(() => navigator.clipboard.readText());

  const path = invite.split('upcurl:/')[1].toLowerCase();
  await secondApp.openAs(await seedAccount({ displayName: 'Ben' }), { path });
  await secondApp.getButton('Join group').click();

  await expect(secondApp.getHeading('Night owls')).toBeVisible(COLD_START_TIMEOUT);
  await expect(app.getHeading('2 of 100 members')).toBeVisible();
  await expectAccessible(page);
});

test('an invalid, an expired and a full invite each have their message', async ({ app, page }) => {
  const expired = await seedGroup({ members: [buildMember()], inviteExpiresAt: new Date(0) });
  const full = await seedGroup({ members: times(100, () => buildMember()) });
  await app.openAs(await seedAccount(), { path: '/join' });

  for (const [code, expectedMessage] of [
    ['zzzz 9999', 'No group has that code.'],
    [expired.inviteCode, 'That invite has expired.'],
    [`upcurl://join/${full.inviteCode}`, 'That group is full.'],
  ]) {
    await app.submitForm({ 'Invite code or link': code }, 'Join group');
    await expect(app.getText(expectedMessage)).toBeVisible(COLD_START_TIMEOUT);
  }
  await expectAccessible(page);
});

test('a removed member loses the group at once', async ({ app, secondApp, page }) => {
  const { ana, ben, getGroupPath } = await seedGroupOfTwo();
  await secondApp.openAs(ben, { path: getGroupPath('chat') });
  await app.openAs(ana, { path: getGroupPath('members') });

  await page.getByRole('button', { name: 'Ben' }).click();
  await expect(page.getByRole('link', { name: 'Strava 12345' })).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Remove from group').click();
  await app.answerDialog('Remove');

  await expect(secondApp.getHeading('You’re not in this group')).toBeVisible(COLD_START_TIMEOUT);
});

test('the owner renews the invite, then leaves', async ({ app, page }) => {
  const { ana, group, getGroupPath } = await seedGroupOfTwo();
  await app.openAs(ana, { path: getGroupPath('members') });

  await app.getButton('Renew').click();
  await app.answerDialog('Renew');
  await expect(app.getText(INVITE_CODE_PATTERN)).not.toHaveText(
    group.inviteCode,
    COLD_START_TIMEOUT,
  );

  await app.getButton('Leave group').click();
  await expect(app.getText('Ben becomes the owner.')).toBeVisible();
  await app.answerDialog('Leave');
  await expect(app.getHeading('No groups yet')).toBeVisible(COLD_START_TIMEOUT);
  await expectAccessible(page);
});
