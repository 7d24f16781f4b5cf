import { buildPlan } from '../support/buildPlan';
import { buildSession } from '../support/buildSession';
import { BackupPage } from './pages/BackupPage';
import { expect, prepareContext, test } from './support/fixtures';

const NOW = new Date('2027-01-08T18:00:00');
const DEVICE_DATA = {
  profile: { displayName: 'Marta' },
  records: { plan: buildPlan({ day: 4 }) },
  sessions: [
    buildSession({ day: '2027-01-08', totalReps: 20, type: 'custom', name: '20-15-10' }),
    buildSession({ day: '2027-01-07', totalReps: 30 }),
  ],
};

let backup;

test.beforeEach(async ({ app, page }) => {
  backup = new BackupPage(page);
  await page.clock.install({ time: NOW });
  await app.open({ path: '/settings', ...DEVICE_DATA });
});

test('a backup restores workouts, plan and profile on a new device', async ({ browser }) => {
  const { buffer } = await backup.exportFile('Export backup');

  const context = await browser.newContext();
  const errorMessages = await prepareContext(context);
  await context.grantPermissions([]);
  await context.clock.install({ time: NOW });
  const newDevice = new BackupPage(await context.newPage());
  await newDevice.page.goto('/');
  await newDevice.importFile(buffer, 'Restore a backup');

  await expect(
    newDevice.getText('Added 2 workouts. Restored your plan and profile.'),
  ).toBeVisible();
  await newDevice.getButton('Continue').click();
  await expect(newDevice.getHeading('Where do you train?')).toBeVisible();
  await newDevice.getButton('Continue').click();
  await newDevice.getButton('I’m ready').click();
  await expect(newDevice.getHeading('Good evening, Marta')).toBeVisible();
  await expect(newDevice.getText('Week 1 · Day 4')).toBeVisible();
  await expect(newDevice.streak).toHaveText('2');
  expect(errorMessages).toEqual([]);
  await context.close();
});

test('a backup with another plan in progress asks which plan to keep', async ({ app }) => {
  const { buffer } = await backup.exportFile('Export backup');
  const plan = { ...buildPlan({ week: 3 }), id: '0b9d7c52-1e0f-4a38-9c64-7d5e2f8a1b30' };
  await backup.importFile(JSON.stringify({ ...JSON.parse(buffer), plan }));
  await expect(app.dialog).toContainText('week 3, day 1');
  await app.answerDialog('Use the backup’s plan');
  await expect(app.getText('Restored your plan. 2 workouts were already here.')).toBeVisible();
});

test('a truncated backup is refused with its cause', async ({ app }) => {
  const { buffer } = await backup.exportFile('Export backup');
  await backup.importFile(buffer.subarray(0, -100));
  await expect(app.getText(/damaged or incomplete.+Nothing was changed/)).toBeVisible();
});

test('the CSV downloads with a name that stays text', async () => {
  const { fileName, buffer } = await backup.exportFile('Export CSV');
  expect(fileName).toBe('upcurl-workouts-2027-01-08.csv');
  expect(buffer.toString()).toContain(",'20-15-10,Custom workout,20,");
});
