import { version } from '../../apps/mobile/package.json';
import { getNextWorkout } from '../../apps/mobile/src/domain/plan/plan';
import { describeWorkout } from '../../apps/mobile/src/domain/workouts/describeWorkout';
import { buildPlan } from '../support/buildPlan';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('Settings shows the version of the app', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  await expect(app.getText(`Version ${version}`)).toBeVisible();
  await expectAccessible(page);
});

test('the name and social links are saved in their clean form', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await app.getButton('Edit profile').click();
  await page.getByLabel('Display name').fill('  Core Fan ');
  await page.getByLabel('Instagram').fill('https://www.instagram.com/core.fan/?igsh=MW5x');
  await page.getByLabel('TikTok').fill(' @core_fan ');

  await app.getButton('Save profile').click();

  await expect(app.getHeading('Core Fan')).toBeVisible();
  await expect(app.getText(/^(Instagram|TikTok) ·/)).toHaveText([
    'Instagram · core.fan',
    'TikTok · core_fan',
  ]);
});

test('bad profile values are named at their fields', async ({ app, page }) => {
  await app.open({ path: '/settings/profile' });
  await page.getByLabel('Display name').fill('Al');
  await page.getByLabel('YouTube').fill('https://youtu.be/abc');

  await app.getButton('Save profile').click();

  await expect(page.getByRole('alert')).toHaveText([
    /at least 3 characters/,
    /your YouTube handle/,
    /Not saved/,
  ]);
  await expectAccessible(page);
});

test('the country is chosen from a search', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByLabel('Search countries').fill('japa');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Japan' }).click();

  await expect(app.getButton('Country: Japan')).toBeVisible();
});

test('a new level resizes the plan', async ({ app, page }) => {
  await app.open({ path: '/settings', records: { plan: buildPlan({ level: 'beginner' }) } });
  await app.getButton('Level: Beginner').click();
  await expect(page.getByRole('radio', { name: 'Beginner' })).toBeChecked();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Advanced' }).click();

  await expect(app.getButton('Level: Advanced')).toBeVisible();
  await app.getButton('Back').click();
  const { setsText } = describeWorkout(getNextWorkout(buildPlan({ level: 'advanced' })));
  await expect(app.getText(setsText).first()).toBeVisible();
});

test('the voice stays off after a restart', async ({ app, page }) => {
  const voiceSwitch = page.getByRole('switch', { name: 'Voice' });
  await app.open({ path: '/settings' });
  await voiceSwitch.click();
  await expect(voiceSwitch).not.toBeChecked();

  await page.reload();

  await expect(voiceSwitch).not.toBeChecked();
});

test.describe('with full storage', () => {
  test.use({ expectedErrors: /Mutation failed/ });

  test('a failed save is reported and keeps the form', async ({ app, page }) => {
    await app.open({ path: '/settings/profile' });
    await page.getByLabel('Display name').fill('Core Fan');
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Simulated full storage', 'QuotaExceededError');
      };
    });

    await app.getButton('Save profile').click();

    await expect(page.getByRole('alert')).toContainText('That couldn’t be saved.');
    await expect(page.getByLabel('Display name')).toHaveValue('Core Fan');
  });
});

test('the legal pages open from Settings', async ({ app, page }) => {
  await app.open({ path: '/settings' });

  for (const [pageName, heading] of [
    ['Privacy policy', 'Kept on your phone'],
    ['Terms of use', 'Your health'],
  ]) {
    await app.getButton(pageName).click();
    await expect(app.getHeading(heading)).toBeVisible();
    await expectAccessible(page);
    await app.getButton('Back').click();
  }
});

test('the licenses load only when their screen opens', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await expect(app.getButton('Edit profile')).toBeVisible();
  const licensesRequest = page.waitForRequest(/licenses-\w+\.js/);

  await app.getButton('Licences').click();
  await licensesRequest;
  await page.getByRole('button', { name: 'Inter typeface' }).click();

  await expect(app.getText('SIL OPEN FONT LICENSE')).toBeVisible();
  await expectAccessible(page);
});
