import { buildPlan } from '../support/buildPlan';
import { buildSession } from '../support/buildSession';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test("the browser's back button returns to the previous tab", async ({ app, page }) => {
  await app.open();
  await app.openTab('Progress');
  await expect(app.getHeading('Progress')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Home');
});

test('a double tap does not press a control of the screen that it opens', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-08T12:00:00'));
  await app.open();

  // Settings has its Back button in the same position.
  await app.getButton('Profile and settings').dblclick();

  await expect(app.getHeading('Settings')).toBeVisible();
});

test('the streak ends at midnight while the app is open', async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-01-08T23:50:00') });
  await app.open({ sessions: [buildSession({ day: '2027-01-07' })] });
  await expect(app.streak).toHaveAccessibleName('Streak: 1 day');

  await page.clock.fastForward('11:00');

  await expect(app.streak).toHaveAccessibleName('Streak: 0 days');
});

for (const [planState, records] of [
  ['no plan', {}],
  ['a locked plan', { plan: buildPlan({ week: 2 }) }],
]) {
  test(`a small phone shows Start above the tab bar with ${planState}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ profile: { displayName: 'Christopher' }, records });

    const startBox = await app.getButton('Start workout').boundingBox();
    const tabBarBox = await page.getByRole('tablist').boundingBox();

    expect(startBox.y + startBox.height).toBeLessThan(tabBarBox.y);
  });
}

test.describe('an unreadable record', () => {
  test.use({ expectedErrors: /Record "settings" does not match/ });

  test('is reported, and can be set aside', async ({ app }) => {
    await app.open({ records: { settings: 'not an object' } });
    await expect(app.getHeading('Some saved data can’t be read')).toBeVisible();
    await expectAccessible(app.page);

    await app.getButton('Set aside and continue').click();

    await expect(app.getHeading('Some saved data can’t be read')).toBeHidden();
  });
});
