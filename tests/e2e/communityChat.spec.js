import times from 'lodash/times';

import { firestore, seedMessages } from '../../dev/seed/emulatorData';
import { expectAccessible } from './support/accessibility';
import { expect, seedGroupOfTwo, test } from './support/communityFixtures';

test('a cheer from a board row is a chat message that its sender can delete', async ({ app }) => {
  const { ben, getGroupPath } = await seedGroupOfTwo([
    { metric: 'maxReps', period: 'week', value: 31 },
  ]);
  await app.openAs(ben, { path: getGroupPath('leaderboard') });

  await app.getButton('Cheer Ana').click();
  await app.openTab('Chat');
  await app.getMessage('Way to go, Ana!').click();
  await app.getButton('Delete for everyone').click();

  await expect(app.getHeading('No messages yet')).toBeVisible();
});

test("a mate's message can be reported, and blocking hides it until unblocked", async ({
  app,
  page,
}) => {
  const { ana, ben, group, getGroupPath } = await seedGroupOfTwo();
  await seedMessages(group.id, [{ senderId: ben.id, text: 'Buy my shakes' }]);
  await app.openAs(ana, { path: getGroupPath('chat') });

  await app.getMessage('Buy my shakes').click();
  await expect(app.getButton('Report as spam')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Report as spam').click();
  const reports = firestore.collection('reports').where('reporterId', '==', ana.id);
  await expect.poll(async () => (await reports.get()).docs[0]?.get('text')).toBe('Buy my shakes');

  await app.getMessage('Buy my shakes').click();
  await app.getButton('Block Ben').click();
  await app.answerDialog('Block');
  await expect(app.getHeading('No messages yet')).toBeVisible();

  await app.openTab('Members');
  await page.getByRole('button', { name: 'Ben' }).click();
  await app.getButton('Unblock Ben').click();
  await app.openTab('Chat');
  await expect(app.getMessage('Buy my shakes')).toBeVisible();
});

test("older messages load as the chat scrolls, also past pages of a blocked member's messages", async ({
  app,
  page,
}) => {
  const { ana, ben, group, getGroupPath } = await seedGroupOfTwo();
  await firestore.doc(`profiles/${ana.id}`).update({ blockedUserIds: ['spammer'] });
  await seedMessages(group.id, [
    ...times(70, (index) => ({ senderId: ben.id, text: `Note ${index}` })),
    ...times(65, () => ({ senderId: 'spammer', text: 'Buy my shakes' })),
  ]);
  await app.openAs(ana, { path: getGroupPath('chat') });
  await expect(app.getMessage('Note 69')).toBeInViewport();

  await app.scrollUntilRendered(
    page.getByRole('button', { name: 'Ben: Note' }),
    app.getMessage('Note 0'),
  );
});

test('an overlong draft cannot be sent, and survives a change of tab', async ({ app }) => {
  const { ana, getGroupPath } = await seedGroupOfTwo();
  const draft = 'a'.repeat(501);
  await app.openAs(ana, { path: getGroupPath('chat') });

  await app.getField('Message').fill(draft);
  await app.openTab('Members');
  await app.openTab('Chat');

  await expect(app.getField('Message')).toHaveValue(draft);
  await expect(app.getText('Use at most 500 characters.')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});
