import { seedAccount, seedEntries, seedMessages } from '../../dev/seed/emulatorData';
import {
  buildUnsavedMaxTest,
  COLD_START_TIMEOUT,
  expect,
  seedGroupOfTwo,
  test,
} from './support/communityFixtures';

test('after an offline restart, cached data shows under the banner and send is disabled', async ({
  app,
  page,
}) => {
  const { ana, ben, group } = await seedGroupOfTwo();
  await seedMessages(group.id, [{ senderId: ben.id, text: 'See you at six' }]);
  await seedEntries([{ member: ben, metric: 'maxReps', period: 'all', value: 44 }]);
  await app.openAs(ana);
  await app.getButton('Notifications, 1 unread').click(COLD_START_TIMEOUT);
  await app.getText('Ben set a new max').click();
  await expect(app.boardRows).toHaveAccessibleName(/Ben, 44 reps/);
  await app.openTab('Chat');
  await expect(app.getMessage('See you at six')).toBeVisible();

  await app.blockFirebase();
  await page.reload();

  await expect(app.offlineBanner).toBeVisible();
  await expect(app.getMessage('See you at six')).toBeVisible();
  await app.getField('Message').fill('On my way');
  await expect(app.getButton('Send')).toBeDisabled();
  await app.openTab('Leaderboard');
  await expect(app.boardRows).toHaveAccessibleName(/Ben, 44 reps/);
  await app.chooseOption('Total reps');
  await expect(app.getHeading('Not on this phone yet')).toBeVisible();
  await app.openTab('Members');
  await expect(app.getText('Ana (you)')).toBeVisible();
  await page.goto('/notifications');
  await expect(app.getText('Ben set a new max')).toBeVisible();
});

test('the upload queue survives a restart and sends within 10 s after ten minutes offline', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openAs(await seedAccount(), { records: buildUnsavedMaxTest(35) });
  await expect(app.getText('To rank here')).toBeVisible();
  await app.blockFirebase();
  await app.saveDraft();
  await page.reload();
  await expect(app.offlineBanner).toContainText('1 workout waiting to upload');

  // Each step lets a connection attempt fail, which lengthens the SDK's backoff.
  for (let elapsedMinutes = 0; elapsedMinutes < 10; elapsedMinutes++) {
    await Promise.all([page.waitForEvent('requestfailed'), page.clock.fastForward('01:00')]);
  }
  await app.unblockFirebase();

  await expect(app.ownRank).toHaveAccessibleName(/35 reps/, { timeout: 10_000 });
});

test('a failed upload shows the banner, although the network reports no change', async ({
  app,
}) => {
  await app.openAs(await seedAccount(), { records: buildUnsavedMaxTest(35) });
  await expect(app.getText('To rank here')).toBeVisible();

  await app.blockFirebase();
  await app.saveDraft();

  await expect(app.offlineBanner).toContainText('1 workout waiting to upload');
});
