import { CounterPage } from './pages/CounterPage';
import { expect, MODEL_TIMEOUT, test } from './support/fakeCamera';

/** Runs in the page. getUserMedia rejects for as long as `window.cameraErrorName` is set. */
function installCameraError(errorName) {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.cameraErrorName = errorName;
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (window.cameraErrorName) throw new DOMException('No camera', window.cameraErrorName);
    return getUserMedia(constraints);
  };
}

async function openCounter(app) {
  await app.open();
  await app.getButton('Free count').click();
}

function expectWorkoutToStart(page) {
  const { countdown, count } = new CounterPage(page);
  return expect(countdown.or(count)).toBeVisible(MODEL_TIMEOUT);
}

test('a busy camera is explained, and starts by itself once it is free', async ({
  app,
  page,
  athlete,
}) => {
  await athlete.lieReady();
  await page.addInitScript(installCameraError, 'NotReadableError');
  await openCounter(app);
  await expect(app.getHeading('The camera is busy')).toBeVisible();

  await page.evaluate(() => delete window.cameraErrorName);

  await expectWorkoutToStart(page);
});

test('a denied camera starts by itself once it is allowed', async ({
  app,
  context,
  page,
  athlete,
}) => {
  await athlete.lieReady();
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openCounter(app);
  await expect(app.getHeading('Camera access is off')).toBeVisible();

  await context.grantPermissions(['camera']);

  await expectWorkoutToStart(page);
});

test('without a camera, the dev build offers the drawn athlete', async ({ app, page }) => {
  await page.addInitScript(installCameraError, 'NotFoundError');

  await openCounter(app);

  await expect(app.getHeading('No camera found')).toBeVisible();
  await expect(app.getButton('Drawn athlete')).toBeVisible();
});

test.describe('when the pose worker fails', () => {
  test.use({ expectedErrors: /The pose worker failed|Failed to load resource/ });

  test('a model that does not load is explained, and can be retried', async ({
    app,
    context,
    page,
    athlete,
  }) => {
    await athlete.lieReady();
    await context.route('**/*.tflite', (route) => route.abort(), { times: 1 });
    await openCounter(app);
    await expect(app.getHeading('Counting couldn’t start')).toBeVisible(MODEL_TIMEOUT);

    await app.getButton('Try again').click();

    await expectWorkoutToStart(page);
  });

  test('a worker script that does not load is explained', async ({ app, context }) => {
    await context.route('**/poseWorker*', (route) => route.abort());

    await openCounter(app);

    await expect(app.getHeading('Counting couldn’t start')).toBeVisible();
  });
});
