import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { expectAccessible } from './support/accessibility';
import { expect, MODEL_TIMEOUT, test } from './support/fakeCamera';

const NO_PERSON_HINT = 'I can’t see you. Get your whole body in view';

async function startFreeCount(app, athlete) {
  const counter = new CounterPage(app.page);
  await athlete.lieReady();
  await app.open();
  await app.getButton('Free count').click();
  await expect(counter.count).toHaveText('0', MODEL_TIMEOUT);
  return counter;
}

async function denyCamera(context) {
  await context.clearPermissions();
  await context.grantPermissions([]);
}

test('acceptance 2: five full sit-ups show 5, and the voice says 1 to 5', async ({
  app,
  athlete,
}) => {
  const counter = await startFreeCount(app, athlete);

  await athlete.doFullReps(5);

  await expect(counter.count).toHaveText('5');
  expect(await counter.getSpokenNumbers()).toEqual([1, 2, 3, 4, 5]);
  await expectAccessible(app.page);
});

test('acceptance 3: three half reps leave the count unchanged and lower the range of motion', async ({
  app,
  athlete,
  page,
}) => {
  const counter = await startFreeCount(app, athlete);
  await athlete.doFullReps(1);

  await athlete.doHalfReps(3);

  await expect(counter.count).toHaveText('1');
  expect(await app.getSpokenTexts()).toContain('Come up higher');
  await counter.endWorkout();
  await expect(new SummaryPage(page).getFigure('Range of motion')).toHaveText('25%');
  await expectAccessible(page);
});

test('acceptance 4: a denied camera is explained, and a tapped workout is marked unverified', async ({
  app,
  context,
  page,
}) => {
  const counter = new CounterPage(page);
  await denyCamera(context);
  await app.open();
  await app.getButton('Free count').click();
  await expect(app.getHeading('Camera access is off')).toBeVisible();
  await expect(app.getText(/Open the site settings/)).toBeVisible();
  await expectAccessible(page);

  await counter.startTapCounting();
  await counter.tapPad.click();
  await expect(counter.count).toHaveText('1');
  await expectAccessible(page);
  await counter.endWorkout();

  await expect(app.getText(/^Unverified: counted by tapping/)).toBeVisible();
});

test('leaving the view in a set is shown and announced', async ({ app, athlete }) => {
  await startFreeCount(app, athlete);

  await athlete.leaveRoom();

  await expect(app.getText(NO_PERSON_HINT)).toBeVisible(MODEL_TIMEOUT);
  expect(await app.getSpokenTexts()).toContain(NO_PERSON_HINT);
});

test('a camera that freezes in a set is announced', async ({ app, athlete, page }) => {
  await startFreeCount(app, athlete);

  await page.locator('video').evaluate((video) => video.pause());

  await expect
    .poll(() => app.getSpokenTexts())
    .toContain('The camera has no picture. Check the phone');
});

test('a camera that fails in a set pauses the workout, which goes on by tapping', async ({
  app,
  athlete,
  context,
}) => {
  const counter = await startFreeCount(app, athlete);
  await athlete.doFullReps(1);

  await denyCamera(context);
  await counter.endCameraTrack();

  await expect(app.getText('Paused at 1 rep. Nothing is lost.')).toBeVisible();
  expect(await app.getSpokenTexts()).toContain('The camera stopped. Your workout is paused');
  await app.getButton('Count by tapping').click();
  await counter.tapReps(1);
  await expect(counter.count).toHaveText('2');
});

test('the chosen camera is remembered after a restart', async ({ app, page }) => {
  await app.open();
  await app.getButton('Free count').click();
  await app.getButton('Switch camera').click();
  await page.getByRole('radio', { name: 'Back camera' }).click();
  await expect(app.dialog).toBeHidden();

  await page.reload();
  await app.getButton('Free count').click();
  await app.getButton('Switch camera').click();

  await expect(page.getByRole('radio', { name: 'Back camera' })).toBeChecked();
  await expectAccessible(page);
});

test('a workout can be started although nobody is seen lying ready', async ({ app, page }) => {
  await app.open();
  await app.getButton('Free count').click();
  await expect(app.getText(NO_PERSON_HINT)).toBeVisible(MODEL_TIMEOUT);
  await expectAccessible(page);

  await app.getButton('Start anyway').click();

  await expect(new CounterPage(page).countdown).toBeVisible();
});
