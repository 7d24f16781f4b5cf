import times from 'lodash/times';

import { buildMember, seedAccount, seedEntries } from '../../dev/seed/emulatorData';
import { expectAccessible } from './support/accessibility';
import {
  buildMaxTestSession,
  COLD_START_TIMEOUT,
  expect,
  seedGroupOfTwo,
  test,
} from './support/communityFixtures';

const buildWeekMax = (member, value) => ({ member, metric: 'maxReps', period: 'week', value });

test('the world board filters, pages and pins a rank beyond the first page', async ({
  app,
  page,
}) => {
  // No other test uses Antarctica, and fixed ids make a rerun overwrite these entries.
  const rivals = times(40, (index) =>
    buildMember({
      id: `rival-${index}`,
      displayName: `Rival ${index + 1}`,
      country: 'AQ',
      level: index < 38 ? 'advanced' : 'beginner',
    }),
  );
  const ana = await seedAccount({ country: 'AQ', level: 'beginner' });
  await seedEntries([
    buildWeekMax(ana, 10),
    ...rivals.map((rival, index) => buildWeekMax(rival, 100 - index)),
  ]);
  await app.openAs(ana);

  await app.chooseFilter('Country', 'My country');
  await expect(app.ownRank).toHaveAccessibleName(/^Rank 41:/);
  await expectAccessible(page);
  await app.scrollUntilRendered(
    app.boardRows,
    page.getByRole('group', { name: 'Rank 40: Rival 40' }),
  );

  await app.chooseFilter('Level', 'Beginner');
  await expect(app.ownRank).toHaveAccessibleName(/^Rank 3:/);
  await app.getButton('Level: Beginner').click();
  await expect(app.dialog).toBeVisible();
  await expectAccessible(page);
  await app.chooseOption('Intermediate');
  await expect(app.getHeading('No results yet')).toBeVisible();
});

test('the country filter scrolls through the whole list', async ({ app, page }) => {
  await app.openAs(await seedAccount());
  await app.getButton('Country: Worldwide').click();
  await expect(app.getField('Search countries')).toBeVisible();
  await expectAccessible(page);

  const countries = app.dialog.getByRole('radio');
  await app.scrollUntilRendered(countries, page.getByRole('radio', { name: 'Zimbabwe' }));
  await app.chooseOption('Zimbabwe');

  await expect(app.getButton('Country: Zimbabwe')).toBeVisible();
});

test("a rename in Settings reaches a mate's board", async ({ app, secondApp, page }) => {
  const { ana, ben, getGroupPath } = await seedGroupOfTwo([
    { metric: 'maxReps', period: 'week', value: 20 },
  ]);
  await secondApp.openAs(ben, { path: getGroupPath('leaderboard') });
  await app.openAs(ana, { path: '/settings' });
  await expect(app.getText(/^Ana$/)).toBeVisible();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await app.submitForm({ 'Display name': 'Anabel' }, 'Save profile');

  await expect(secondApp.boardRows).toHaveAccessibleName(/Anabel, 20 reps/, COLD_START_TIMEOUT);
});

test('a refused result is dropped with a message, and its workout stays', async ({ app }) => {
  await app.openAs(await seedAccount(), { sessions: [buildMaxTestSession(201)] });
  await expect(app.getText('The leaderboard refused a result').first()).toBeVisible();

  await app.getButton('OK').click();

  await expect(app.getButton('OK')).toBeHidden();
  await expect(app.getText('To rank here')).toBeVisible();
  await expect(app.streak).toHaveAccessibleName(/1 day/);
});
