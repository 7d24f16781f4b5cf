import { buildPlan, buildPlanSession, completeNextSession } from '../support/buildPlan';
import { buildSession } from '../support/buildSession';
import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { TrainingPage } from './pages/TrainingPage';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let training;

test.beforeEach(async ({ context, page }) => {
  training = new TrainingPage(page);
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-08T13:00:00') });
});

test('the Summary explains a rise, and saving applies it', async ({ app, page }) => {
  const counter = new CounterPage(page);
  await app.open({ records: { plan: buildPlan({ level: 'beginner' }) } });
  await app.getButton('Start workout').click();
  await training.getOption('Week 1 · Day 1 Descending sets').click();
  await counter.startTapCountingOnPausedClock();
  for (const targetReps of [14, 12]) {
    await counter.tapReps(targetReps);
    await counter.skipSeconds(90);
  }
  await counter.tapReps(10);
  await page.clock.resume();

  await expect(training.planChange).toContainText(/Targets go up 10%.*You hit every target/);
  await new SummaryPage(page).saveWorkout();
  await app.getButton('Up next: EMOM').click();

  await expect(training.planDays.nth(0)).toContainText('36 reps · Targets hit');
  await expect(training.planDays.nth(1)).toContainText('5 × 11 reps');
});

test('a skip moves to the next day with the same targets', async ({ app, page }) => {
  await app.open({ path: '/plan', records: { plan: buildPlan() } });

  await app.getButton('Skip').click();
  await app.answerDialog('Skip workout');

  await expect(training.planDays.nth(0)).toContainText('Skipped');
  await expect(training.planDays.nth(1)).toContainText(/6 × 10 reps.*Next/);
  await expectAccessible(page);
});

test('week 2 is locked without Premium, and opens the Paywall', async ({ app, page }) => {
  await app.open({ records: { plan: buildPlan({ week: 2 }) } });
  await expect(training.todayCard).toContainText('Week 2 is locked');
  await app.getButton('Start workout').click();
  await expect(training.getOption('Week 2 · Premium')).toBeVisible();
  await expectAccessible(page);

  await training.getOption('Week 2 · Premium').click();

  await expect(app.dialog.getByRole('button', { name: /^Restore/ })).toBeVisible();
});

test('week 2 starts with Premium', async ({ app }) => {
  await app.open({ path: '/plan', isPremium: true, records: { plan: buildPlan({ week: 2 }) } });

  await app.getButton('Start day 1').click();

  await expect(app.getButton('Count by tapping')).toBeVisible();
});

test('Home shows the workout as done until midnight', async ({ app, page }) => {
  const plan = buildPlan();
  await app.open({
    sessions: [buildPlanSession(plan, { day: '2027-01-08' })],
    records: { plan: completeNextSession(plan) },
  });
  await expect(training.todayCard).toContainText('Done for today');

  await page.clock.fastForward('11:00:00');

  await expect(training.todayCard).toContainText('Week 1 · Day 2');
});

test('the last card on Home totals the calendar week', async ({ app }) => {
  const days = ['2027-01-03', '2027-01-04', '2027-01-08'];
  await app.open({ sessions: days.map((day) => buildSession({ day, totalReps: 20 })) });

  await app.getButton('Show the next card').click();

  await expect(training.weekCard).toBeInViewport({ ratio: 1 });
  await expect(training.weekCard).toContainText('40 reps');
});
