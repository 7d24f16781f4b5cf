import { buildSession } from '../support/buildSession';
import { CounterPage } from './pages/CounterPage';
import { JournalPage } from './pages/JournalPage';
import { SummaryPage } from './pages/SummaryPage';
import { expectAccessible } from './support/accessibility';
import { captureDownload } from './support/captureDownload';
import { expect, test } from './support/fixtures';
import { buildMediaRecords } from './support/mediaRecords';

let journal;

test.beforeEach(({ page }) => {
  journal = new JournalPage(page);
});

async function finishTappedWorkout(app) {
  const counter = new CounterPage(app.page);
  await app.page.context().grantPermissions([]);
  await app.open();
  await app.getButton('Free count').click();
  await counter.startTapCounting();
  await counter.tapReps(3);
  await counter.endWorkout();
}

function openSavedWorkout(app) {
  const session = buildSession();
  return app.open({ path: `/history/${session.id}`, sessions: [session] });
}

test('acceptance 11: deleting the only photo empties the grid and removes the Summary link', async ({
  app,
  page,
}) => {
  await finishTappedWorkout(app);
  await journal.takePhoto();
  await new SummaryPage(page).saveWorkout();
  await app.openTab('Journal');
  await journal.photoTiles.click();
  await page.getByRole('button', { name: /^Free count 3 reps/ }).click();
  await expect(journal.photoTiles).toHaveCount(1);
  const summaryUrl = page.url();
  await app.getButton('Back').click();

  await journal.deleteOpenPhoto();

  await expect(journal.emptyHeading).toBeVisible();
  await page.goto(summaryUrl);
  await expect(app.getButton('Take photo')).toBeVisible();
  await expect(journal.photoTiles).toHaveCount(0);
});

test('a photo survives a reload', async ({ app, page }) => {
  await openSavedWorkout(app);
  await journal.takePhoto();

  await page.goto('/journal');

  await journal.expectDecodedImage(journal.photoTiles);
  await expectAccessible(page);
});

test('sharing a photo downloads its file', async ({ app, page }) => {
  await openSavedWorkout(app);
  await journal.takePhoto();
  await journal.photoTiles.click();
  await expect(app.getButton('Share photo')).toBeEnabled();
  await expectAccessible(page);
  const { fileName } = await captureDownload(app.getButton('Share photo'));

  expect(fileName).toMatch(/^upcurl-[\d-]{10}\.png$/);
});

test('discarding a workout removes its photo', async ({ app, page }) => {
  await finishTappedWorkout(app);
  await journal.takePhoto();

  await app.getButton('Discard workout').click();
  await app.answerDialog('Discard');

  await app.openTab('Journal');
  await page.reload();
  await expect(journal.emptyHeading).toBeVisible();
  await expectAccessible(page);
});

test('a file that is not a readable image is refused', async ({ app }) => {
  await openSavedWorkout(app);

  await journal.choosePhotoFile({
    name: 'photo.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('not an image'),
  });

  await expect(app.getText('Choose a JPEG or PNG photo')).toBeVisible();
  await expect(journal.photoTiles).toHaveCount(0);
});

test('a journal of 5,000 items renders only the tiles near the screen', async ({ app }) => {
  await app.open({ path: '/journal', records: buildMediaRecords(5000) });

  await expect(app.getHeading('December 2026')).toBeVisible();
  expect(await journal.photoTiles.count()).toBeLessThan(100);
});

test('the viewer stays on its item when the window is resized', async ({ app, page }) => {
  await app.open({ path: '/journal/photo-1', records: buildMediaRecords(2) });
  const pageHeading = app.getHeading('This photo can’t be opened');
  await expect(pageHeading).toBeInViewport();

  await page.setViewportSize({ width: 1200, height: 600 });

  await expect.poll(async () => (await pageHeading.boundingBox())?.x).toBeGreaterThan(400);
  await expect(pageHeading).toBeInViewport();
  await expect(app.getText('2 of 2')).toBeVisible();
});

test('the viewer pages from any item, and moves to the neighbour of a deleted one', async ({
  app,
}) => {
  await app.open({ path: '/journal/photo-300', records: buildMediaRecords(400) });
  await app.getButton('Older').click();
  await expect(app.getText('302 of 400')).toBeVisible();

  await journal.deleteOpenPhoto();

  await expect(app.getText('302 of 399')).toBeVisible();
  await expect(app.getHeading('This photo can’t be opened')).toBeInViewport();
});
