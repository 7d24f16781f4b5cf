import { FREE_COUNT_WORKOUT } from '../../apps/mobile/src/domain/workouts/workout';
import { RunDriver } from '../support/RunDriver';
import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

let counter;
let summary;
let draftCard;

test.beforeEach(async ({ context, page }) => {
  counter = new CounterPage(page);
  summary = new SummaryPage(page);
  draftCard = page.getByRole('group', { name: 'Unsaved workout' });
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-08T13:00:00') });
});

test('a workout without a rep is left without a question or a draft', async ({ app, page }) => {
  await app.open();
  await app.getButton('Free count').click();
  await counter.startTapCountingOnPausedClock();
  await counter.skipSeconds(5);
  await page.clock.resume();

  await app.getButton('Back').click();

  await expect(app.streak).toBeVisible();
  await expect(draftCard).toBeHidden();
});

test.describe('a free count at 3 reps', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await app.getButton('Free count').click();
    await counter.startTapCountingOnPausedClock();
    await counter.tapReps(3);
    await expect(counter.count).toHaveText('3');
    await page.clock.resume();
  });

  test('resumes after a reload', async ({ app, page }) => {
    await page.reload();
    await expect(draftCard).toContainText('3 reps');

    await app.getButton('Resume').click();
    await counter.tapReps(1);

    await expect(counter.count).toHaveText('4');
  });

  test('pauses in the background', async ({ app, page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect(app.getHeading('Paused')).toBeVisible();
    await expect(counter.tapPad).toBeDisabled();
    await expectAccessible(page);
  });

  test("asks before the browser's back button leaves it, and is kept", async ({ app, page }) => {
    await page.goBack();
    await expect(app.getHeading('Leave without saving?')).toBeVisible();
    await expectAccessible(page);

    await app.answerDialog('Leave');

    await expect(draftCard).toContainText('3 reps');
  });

  test('asks before its Summary is left unsaved', async ({ app }) => {
    await counter.endWorkout();
    await expect(summary.title).toBeVisible();

    await app.getButton('Back').click();
    await app.answerDialog('Stay');

    await expect(summary.getFigure('Reps')).toHaveText('3');
  });

  test.describe('on full storage', () => {
    test.use({ expectedErrors: /Storage is full/ });

    test('reports the failed save, and saves on a retry', async ({ app, page }) => {
      await counter.endWorkout();
      await expect(summary.title).toBeVisible();
      const setItem = await page.evaluateHandle(() => Storage.prototype.setItem);
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('Storage is full', 'QuotaExceededError');
        };
      });
      await summary.saveButton.click();
      await expect(page.getByRole('alert')).toContainText('couldn’t be saved');

      await setItem.evaluate((original) => {
        Storage.prototype.setItem = original;
      });
      await app.getButton('Try saving again').click();

      await expect(app.streak).toHaveAccessibleName('Streak: 1 day');
      await expect(draftCard).toBeHidden();
    });
  });
});

test.describe('a draft on Home', () => {
  test.beforeEach(async ({ app }) => {
    const { run } = new RunDriver(FREE_COUNT_WORKOUT).completeCountdown().addAttempts(12);
    await app.open({ records: { draft: run } });
  });

  test('can be saved', async ({ app, page }) => {
    await expect(draftCard).toContainText('12 reps');
    await expectAccessible(page);

    await app.getButton('Save').click();

    await expect(app.streak).toHaveAccessibleName('Streak: 1 day');
    await expect(draftCard).toBeHidden();
  });

  test('can be discarded', async ({ app }) => {
    await app.getButton('Discard').click();
    await app.answerDialog('Discard');

    await expect(draftCard).toBeHidden();
    await expect(app.streak).toHaveAccessibleName('Streak: 0 days');
  });

  test('is not replaced by a new workout without consent', async ({ app, page }) => {
    await app.getButton('60-second test').click();
    await app.answerDialog('Keep it');
    await page.reload();

    await expect(draftCard).toContainText('12 reps');
  });
});
