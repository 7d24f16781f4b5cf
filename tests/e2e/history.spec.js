import times from 'lodash/times';
import sharp from 'sharp';

import { addDaysToDay } from '../../apps/mobile/src/domain/progress/calendarDay';
import { buildSession } from '../support/buildSession';
import { JournalPage } from './pages/JournalPage';
import { ProgressPage } from './pages/ProgressPage';
import { expectAccessible } from './support/accessibility';
import { captureDownload } from './support/captureDownload';
import { expect, test } from './support/fixtures';
import { buildMediaRecords } from './support/mediaRecords';

const TODAY = '2027-01-08';
const SESSIONS = [
  buildSession({ day: TODAY, totalReps: 20 }),
  buildSession({ id: 'tabata', day: '2027-01-07', totalReps: 45, type: 'tabata' }),
  buildSession({ day: '2027-01-06', totalReps: 10 }),
];

let progress;

test.beforeEach(async ({ page }) => {
  progress = new ProgressPage(page);
  await page.clock.install({ time: new Date(`${TODAY}T18:00:00`) });
});

test('History draws only the rows near the screen', async ({ app, page }) => {
  const sessions = times(400, (index) =>
    buildSession({ day: addDaysToDay(TODAY, -index), totalReps: 1 }),
  );
  await app.open({ path: '/history', sessions });
  await expect(progress.getRow(/Today/)).toBeVisible();
  await expectAccessible(page);
  expect(await progress.getRow(/Free count/).count()).toBeLessThan(100);
});

test('deleting a workout corrects the totals, bests and streak', async ({ app }) => {
  await app.open({ path: '/progress', sessions: SESSIONS });
  await expect(app.streak).toHaveText('3');
  await app.getButton('History').click();
  await expect(app.getHeading('History')).toBeVisible();
  await progress.getRow(/^Tabata/).click();
  await progress.deleteOpenWorkout();
  await expect(app.getHeading('History')).toBeVisible();
  await app.getButton('Back').click();

  await expect(progress.getChart('Total reps')).toContainText('30 reps');
  await expect(progress.getRow(/Best workout/)).toContainText('20 reps');
  await expect(app.streak).toHaveText('1');
});

test.describe('deleting a workout with a photo', () => {
  async function deleteWorkout(mediaAnswer) {
    await progress.deleteOpenWorkout();
    await expect(progress.dialog).toContainText('Delete its 1 photo too?');
    await progress.answerDialog(mediaAnswer);
    await progress.openTab('Journal');
  }

  test.beforeEach(({ app }) =>
    app.open({
      path: '/history/session-0',
      sessions: [buildSession({ id: 'session-0' })],
      records: buildMediaRecords(1),
    }),
  );

  test('keeps the photo on request', async ({ page }) => {
    await deleteWorkout('Keep in journal');
    await expect(new JournalPage(page).photoTiles).toHaveCount(1);
  });

  test('deletes the photo on request', async ({ page }) => {
    await deleteWorkout('Delete from journal');
    await expect(new JournalPage(page).emptyHeading).toBeVisible();
  });
});

test('a link to a workout that does not exist says so', async ({ app }) => {
  await app.open({ path: '/history/unknown' });
  await expect(app.getHeading('Workout not found')).toBeVisible();
});

test('a workout and its share sheet are accessible', async ({ app, page }) => {
  await app.open({ path: '/history/tabata', sessions: SESSIONS });
  await expect(app.getHeading('Tabata')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Share').click();
  await expect(app.dialog).toBeVisible();
  await expectAccessible(page);
});

test('the shared image matches the card on screen', async ({ app, page }) => {
  const toThumbnail = (image) => sharp(image).removeAlpha().resize(8, 10).raw().toBuffer();
  await app.open({ path: '/history/tabata', sessions: SESSIONS });
  await app.getButton('Share').click();
  const { buffer } = await captureDownload(app.getButton('Share image'));

  const card = page.getByRole('img', { name: 'Share card: 45 sit-ups, Tabata' });
  const expectedPixels = await toThumbnail(await card.screenshot());
  const pixels = await toThumbnail(buffer);
  const differences = pixels.map((value, index) => Math.abs(value - expectedPixels[index]));
  expect(Math.max(...differences)).toBeLessThan(16);
});
