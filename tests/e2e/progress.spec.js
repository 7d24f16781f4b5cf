import { buildSession } from '../support/buildSession';
import { ProgressPage } from './pages/ProgressPage';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SESSIONS = [
  buildSession({ day: '2027-01-08', totalReps: 20 }),
  buildSession({ day: '2027-01-07', totalReps: 30 }),
  buildSession({ day: '2027-01-01', totalReps: 40, type: 'maxtest' }),
  buildSession({ day: '2026-12-29', totalReps: 60, maxSetReps: 15, type: 'emom' }),
];

test('Progress without workouts offers to start one', async ({ app }) => {
  await app.open({ path: '/progress' });
  await expect(app.getHeading('No workouts yet')).toBeVisible();
  await expect(app.getButton('Start a workout')).toBeVisible();
});

test.describe('Progress with workouts', () => {
  let progress;

  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app, page }) => {
    progress = new ProgressPage(page);
    await page.clock.install({ time: new Date('2027-01-08T18:00:00') });
    await app.open({ path: '/progress', sessions: SESSIONS });
  });

  test('totals each period', async () => {
    const totalsByPeriod = { Week: '50 reps', Month: '90 reps', All: '150 reps', Year: '90 reps' };
    for (const [period, total] of Object.entries(totalsByPeriod)) {
      await progress.selectPeriod(period);
      await expect(progress.getChart('Total reps').getByText(total, { exact: true })).toBeVisible();
    }
  });

  test('steps back as far as the first workout', async () => {
    await progress.getButton('Previous week').click();
    await expect(progress.getHeading('28 Dec – 3 Jan 2027')).toBeVisible();
    await expect(progress.getChart('Total reps')).toContainText('100 reps');
    await expect(progress.getChart('Max reps')).toContainText('40 reps');
    await expect(progress.getButton('Previous week')).toBeDisabled();
  });

  test('shows the value of a tapped bar', async () => {
    await progress.tapChartPoint('Total reps', { index: 4, pointCount: 7 });
    await expect(progress.getChart('Total reps')).toContainText(/20 reps\s*Fri 8 Jan/);
  });

  test('centres a bar over its label', async () => {
    const chart = progress.getChart('Total reps');
    const labelBox = await chart.getByText('Thu', { exact: true }).boundingBox();
    const [firstBarCenter] = await progress.getBarCenters('Total reps');
    expect(firstBarCenter).toBeCloseTo(labelBox.x + labelBox.width / 2, 0);
  });

  test('opens the workout of a personal best', async () => {
    await progress.getRow(/Best workout/).click();
    await expect(progress.getHeading('EMOM')).toBeVisible();
    await expect(progress.getText('Tue 29 Dec 2026')).toBeVisible();
  });

  test('is accessible, with its calendar as text', async ({ page }) => {
    const calendar = page.getByRole('img', { name: 'Active days in January 2027: 1, 7, 8' });
    await expect(calendar).toBeVisible();
    await expectAccessible(page);
  });
});
