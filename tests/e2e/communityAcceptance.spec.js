import { expectAccessible } from './support/accessibility';
import {
  buildUnsavedMaxTest,
  COLD_START_TIMEOUT,
  expect,
  seedGroupOfTwo,
  test,
} from './support/communityFixtures';

test('acceptance 8: a session saved offline is on the leaderboard after reconnecting', async ({
  app,
  secondApp,
  context,
}) => {
  const { ana, ben, getGroupPath } = await seedGroupOfTwo([
    { metric: 'maxReps', period: 'week', value: 20 },
  ]);
  await secondApp.openAs(ben, { path: getGroupPath('leaderboard') });
  await app.openAs(ana, { records: buildUnsavedMaxTest(35) });
  await expect(app.ownRank).toHaveAccessibleName(/20 reps/);

  await context.setOffline(true);
  await app.saveDraft();
  await expect(app.offlineBanner).toContainText('1 workout waiting to upload');
  await expect(app.ownRank).toHaveAccessibleName(/20 reps/);
  await context.setOffline(false);

  await expect(app.ownRank).toHaveAccessibleName(/35 reps/, { timeout: 10_000 });
  await expect(secondApp.boardRows).toHaveAccessibleName(/Ana, 35 reps/);
  await expect(app.offlineBanner).toBeHidden();
});

test('acceptance 9: beating a max sends a newMax notification to a group mate', async ({
  app,
  secondApp,
}) => {
  const { ana, ben } = await seedGroupOfTwo([{ metric: 'maxReps', period: 'all', value: 20 }]);
  await secondApp.openAs(ben);
  await app.openAs(ana, { records: buildUnsavedMaxTest(35) });

  await app.saveDraft();

  await expect(secondApp.page.getByRole('tab', { name: 'Community, 1 unread' })).toBeVisible(
    COLD_START_TIMEOUT,
  );
  await secondApp.getButton('Notifications, 1 unread').click();
  const notification = secondApp.getText('Ana set a new max of 35 reps');
  await expect(notification).toBeVisible();
  await expectAccessible(secondApp.page);

  await notification.click();
  await expect(secondApp.getButton('Period: All time')).toBeVisible();
  await expect(secondApp.boardRows).toHaveAccessibleName(/Rank 1: Ana, 35 reps/);
  await secondApp.getButton('Back').click();
  await secondApp.getButton('Back').click();
  await expect(secondApp.getButton('Notifications')).toBeVisible();
});

test('acceptance 10: a chat message arrives live, and the group leaderboard has all metrics', async ({
  app,
  secondApp,
}) => {
  const { ana, ben, getGroupPath } = await seedGroupOfTwo([
    { metric: 'maxReps', period: 'week', value: 31 },
    { metric: 'totalReps', period: 'week', value: 120 },
    { metric: 'totalReps', period: 'month', value: 450 },
    { metric: 'totalReps', period: 'all', value: 2300 },
  ]);
  await app.openAs(ana, { path: getGroupPath('chat') });
  await secondApp.openAs(ben, { path: getGroupPath('chat') });
  await expect(secondApp.getHeading('No messages yet')).toBeVisible();

  await app.sendMessage('Max test at six?');

  await expect(secondApp.getMessage('Max test at six?')).toContainText('Ana');
  await expect(app.getField('Message')).toHaveValue('');
  await expectAccessible(app.page);

  await secondApp.openTab('Leaderboard');
  await expect(secondApp.boardRows).toHaveAccessibleName(/Ana, 31 reps/);
  await secondApp.chooseOption('Total reps');
  await expect(secondApp.boardRows).toHaveAccessibleName(/Ana, 120 reps/);
  await secondApp.chooseFilter('Period', 'This month');
  await expect(secondApp.boardRows).toHaveAccessibleName(/Ana, 450 reps/);
  await secondApp.chooseFilter('Period', 'All time');
  await expect(secondApp.boardRows).toHaveAccessibleName(/Ana, 2,300 reps/);
  await expectAccessible(secondApp.page);
});
