import { CounterPage } from './pages/CounterPage';
import { JournalPage } from './pages/JournalPage';
import { SummaryPage } from './pages/SummaryPage';
import { expectAccessible } from './support/accessibility';
import { expect, MODEL_TIMEOUT, test } from './support/fakeCamera';

let counter;
let journal;

async function startClip() {
  await counter.getButton('Record clip').click();
  await expect(counter.getButton('Stop recording')).not.toHaveText('0:00');
}

test.beforeEach(async ({ app, page, athlete }) => {
  counter = new CounterPage(page);
  journal = new JournalPage(page);
  await athlete.lieReady();
  await app.open({ isPremium: true });
  await app.getButton('Free count').click();
  await expect(counter.count).toBeVisible(MODEL_TIMEOUT);
});

test('reps are counted while a clip records, and the clip plays back after a reload', async ({
  page,
  athlete,
}) => {
  await startClip();
  await athlete.doFullReps(3);
  await counter.getButton('Stop recording').click();
  await expect(counter.getText('Clip saved to your journal.')).toBeVisible();
  await expect(counter.count).toHaveText('3');
  await counter.endWorkout();
  await new SummaryPage(page).saveWorkout();

  await page.goto('/journal');
  await journal.expectDecodedImage(journal.clipTiles);
  await journal.clipTiles.click();

  await expect.poll(() => journal.player.evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await expectAccessible(page);
});

test('a clip under way when the workout ends is kept', async ({ athlete }) => {
  await startClip();
  await athlete.doFullReps(1);

  await counter.endWorkout();

  await expect(journal.clipTiles).toHaveCount(1);
});

test('on a full disk the count goes on, and the clip is kept until there is space', async ({
  athlete,
}) => {
  await startClip();
  await journal.fillStorage();
  await counter.getButton('Stop recording').click();
  await expect(counter.getText('Storage is full.')).toBeVisible();
  await athlete.doFullReps(1);
  await expect(counter.count).toHaveText('1');
  await counter.endWorkout();
  await expect(journal.unsavedNotice).toContainText('1 clip');

  await journal.freeStorage();
  await journal.getButton('Retry').click();

  await journal.expectDecodedImage(journal.clipTiles);
  await expect(journal.unsavedNotice).toBeHidden();
});
