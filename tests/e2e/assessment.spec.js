import { buildPlan } from '../support/buildPlan';
import { buildSession } from '../support/buildSession';
import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { TrainingPage } from './pages/TrainingPage';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SAVED_TEST = buildSession({ type: 'assessment', totalReps: 30 });

let training;

test.beforeEach(async ({ context, page }) => {
  training = new TrainingPage(page);
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-08T13:00:00') });
});

async function completeTest(page, repCount) {
  const counter = new CounterPage(page);
  await counter.getButton('Start the test').click();
  await counter.startTapCountingOnPausedClock();
  await counter.tapReps(repCount);
  await counter.skipSeconds(60);
  await page.clock.resume();
  await new SummaryPage(page).saveWorkout();
}

test('acceptance 1: a fresh install finishes the assessment and has a plan and a streak of 0', async ({
  app,
  page,
}) => {
  await page.goto('/');
  for (const [heading, buttonName] of [
    ['You sit up. Upcurl counts.', 'Get started'],
    ['Can Upcurl use your camera?', 'Continue'],
    ['Where do you train?', 'Continue'],
    ['Ready to train safely?', 'I’m ready'],
  ]) {
    await expect(app.getHeading(heading)).toBeVisible();
    await expectAccessible(page);
    await app.getButton(buttonName).click();
  }

  await completeTest(page, 25);
  await training.getRadio('Advanced').click();
  await app.getButton('Create my plan').click();

  await expect(training.todayCard).toContainText('14-13-12-11-10 reps');
  await expect(training.todayCard).toContainText('Week 1 · Day 1');
  await expect(app.streak).toHaveAccessibleName('Streak: 0 days');
  await expect(app.getText(/sign in/i)).toHaveCount(0);
  await expectAccessible(page);
});

test('an assessment of 0 gives a plan of single reps', async ({ app, page }) => {
  await app.open({ path: '/assessment' });
  await completeTest(page, 0);
  await expect(training.getRadio('Beginner')).toBeChecked();
  await expectAccessible(page);

  await app.getButton('Create my plan').click();

  await expect(training.todayCard).toContainText('1-1-1 reps');
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('onboarding presets the country and keeps another choice', async ({ app, page }) => {
    await page.goto('/');
    await app.getButton('Get started').click();
    await app.getButton('Continue').click();
    await expect(training.getRadio('Germany')).toBeChecked();

    await page.getByLabel('Search countries').fill('aland');
    await training.getRadio('Åland Islands').click();
    await app.getButton('Continue').click();
    await app.getButton('Back').click();

    await expect(training.getRadio('Åland Islands')).toBeChecked();
  });
});

test('Home offers an assessment that was postponed', async ({ app, page }) => {
  await app.open({ path: '/assessment' });
  await app.getButton('Do it later').click();

  await app.getButton('Take the assessment').click();

  await expect(app.getHeading('Find your baseline')).toBeVisible();
  await expectAccessible(page);
});

test('Home leads a saved test without a plan to the level question', async ({ app }) => {
  await app.open({ sessions: [SAVED_TEST] });

  await app.getButton('Choose your level').click();

  await expect(app.getHeading('How would you rate yourself?')).toBeVisible();
});

test('an age and sex rate the result against the norms, there and on the plan screen', async ({
  app,
  page,
}) => {
  await app.open({ path: `/assessment/${SAVED_TEST.id}`, sessions: [SAVED_TEST] });

  await training.getOption('See how you compare').click();
  await training.getRadio('Female').click();
  await training.getRadio('26–35').click();
  await expect(training.rating).toContainText(/Above average.*next band starts at 33 reps/);
  await expectAccessible(page);

  await app.answerDialog('Done');
  await app.getButton('Create my plan').click();
  await app.getButton('Week 1 · Day 1').click();
  await expect(training.rating).toContainText('Above average');
});

test.describe('an unanswered retake on day 3', () => {
  test.beforeEach(async ({ app }) => {
    const plan = buildPlan({ baselineMaxReps: 10, level: 'beginner', day: 3 });
    await app.open({ sessions: [SAVED_TEST], records: { plan } });
    await app.getButton('Review').click();
  });

  test('resizes the plan and keeps the day', async ({ app }) => {
    await app.getButton('Update my plan').click();

    await expect(training.todayCard).toContainText(/16-14-12 reps.*Week 1 · Day 3/);
  });

  test('can be declined', async ({ app }) => {
    await app.getButton('Keep my current plan').click();

    await expect(training.todayCard).toContainText('5-5-4 reps');
    await expect(app.getButton('Review')).toBeHidden();
  });
});
