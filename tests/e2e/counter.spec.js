import range from 'lodash/range';

import { buildSession } from '../support/buildSession';
import { createRepsBlock, createRestBlock } from '../support/RunDriver';
import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { expect, test } from './support/fixtures';

let counter;
let summary;

test.beforeEach(async ({ context, page }) => {
  counter = new CounterPage(page);
  summary = new SummaryPage(page);
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-08T12:00:00') });
});

async function startFromPicker(app, workoutName, deviceData) {
  await app.open(deviceData);
  await app.getButton('Start workout').first().click();
  await app.page.getByRole('button', { name: new RegExp(`^${workoutName} .`) }).click();
  await counter.startTapCountingOnPausedClock();
}

test('acceptance 12: rep 301 is shown and not spoken', async ({ app }) => {
  await startFromPicker(app, 'Free count');
  await counter.tapReps(300);
  expect(await counter.getSpokenNumbers()).toEqual(range(1, 301));

  await counter.tapReps(1);

  await expect(counter.count).toHaveText('301');
  expect((await app.getSpokenTexts()).at(-1)).toBe('300');
});

test('nothing is spoken with the voice turned off', async ({ app }) => {
  await startFromPicker(app, 'Free count', { settings: { isVoiceEnabled: false } });

  await counter.tapReps(2);

  await expect(counter.count).toHaveText('2');
  expect(await app.getSpokenTexts()).toEqual([]);
});

test('a change of the system clock does not move the timer', async ({ app, page }) => {
  await startFromPicker(app, '60-second test');

  await page.clock.setSystemTime(new Date('2027-01-08T15:00:00'));
  await counter.skipSeconds(10);

  await expect(counter.getFigure('Time left')).toContainText('0:50');
});

test('a pause between sets shows the total', async ({ app }) => {
  await startFromPicker(app, 'Tabata');
  await counter.tapReps(3);
  await counter.skipSeconds(21);

  await app.getButton('Pause').click();

  await expect(app.getHeading('Paused · 3 total')).toBeVisible();
});

test('the phone vibrates when a rest ends', async ({ app, page }) => {
  await startFromPicker(app, 'Tabata');
  const vibrations = await page.evaluateHandle(() => {
    const patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern);
    return patterns;
  });
  await counter.skipSeconds(29);
  expect(await vibrations.jsonValue()).toHaveLength(0);

  await counter.skipSeconds(1);

  expect(await vibrations.jsonValue()).toHaveLength(1);
});

test.describe('a workout runs to its end', () => {
  async function expectCompleted(page, { reps, sets, duration }) {
    await page.clock.resume();
    await expect(summary.getText(/· Completed$/)).toBeVisible();
    await expect(summary.getFigure('Reps')).toHaveText(String(reps));
    await expect(summary.getFigure('Sets')).toHaveText(String(sets));
    await expect(summary.getFigure('Duration')).toHaveText(duration);
    expect((await summary.getSpokenTexts()).at(-1)).toBe(`Workout complete. ${reps} reps`);
  }

  test('descending sets', async ({ app, page }) => {
    await startFromPicker(app, 'Descending sets');
    for (const targetReps of [7, 5]) {
      await counter.tapReps(targetReps);
      await expect(counter.restTimer).toHaveText('1:30');
      await counter.skipSeconds(90);
    }
    await counter.tapReps(4);
    await expectCompleted(page, { reps: 16, sets: 3, duration: '3:00' });
  });

  test('an EMOM', async ({ app, page }) => {
    await startFromPicker(app, 'EMOM');
    for (let minute = 1; minute < 5; minute++) {
      await counter.skipSeconds(15);
      await counter.tapReps(5);
      await expect(counter.restTimer).toHaveText('0:45');
      await counter.skipSeconds(45);
    }
    await counter.tapReps(5);
    await expectCompleted(page, { reps: 25, sets: 5, duration: '4:00' });
  });

  test('a Tabata', async ({ app, page }) => {
    await startFromPicker(app, 'Tabata');
    for (let round = 1; round <= 8; round++) {
      await counter.tapReps(2);
      await counter.skipSeconds(20);
      await expect(counter.restTimer).toHaveText('0:10');
      await counter.skipSeconds(10);
    }
    await expectCompleted(page, { reps: 16, sets: 8, duration: '4:00' });
  });

  test('a 60-second test', async ({ app, page }) => {
    await startFromPicker(app, '60-second test');
    await counter.tapReps(25);
    await counter.skipSeconds(60);
    await expectCompleted(page, { reps: 25, sets: 1, duration: '1:00' });
  });

  test('a custom workout, with a set cut short, a longer rest and an idle set', async ({
    app,
    page,
  }) => {
    const blocks = [createRepsBlock(10), createRestBlock(30), createRepsBlock(10)];
    const customWorkouts = [{ id: 'core', name: 'Core', blocks, updatedAt: 0 }];
    await app.open({ isPremium: true, records: { customWorkouts } });
    await app.getButton('Start workout').first().click();
    await page.getByRole('button', { name: /^Core/ }).click();
    await expect(app.getHeading('Core')).toBeVisible();
    await app.getButton('Start workout').click();
    await counter.startTapCountingOnPausedClock();

    await counter.tapReps(4);
    await app.getButton('End set').click();
    await app.getButton('Add 15 seconds of rest').click();
    await expect(counter.restTimer).toHaveText('0:45');
    await counter.skipSeconds(45);
    await counter.tapReps(3);
    await counter.skipSeconds(20);

    await expectCompleted(page, { reps: 7, sets: 2, duration: '1:05' });
  });
});

test.describe('a test against a personal best of 20 reps, one every 2 s', () => {
  test.beforeEach(async ({ app }) => {
    const bestTest = buildSession({ type: 'maxtest', day: '2027-01-01', totalReps: 20 });
    await startFromPicker(app, '60-second test', { sessions: [bestTest] });
  });

  test('shows the lead at the current second', async () => {
    await counter.tapReps(7);
    await counter.skipSeconds(10);
    await expect(counter.getFigure('Vs best')).toContainText('+2');

    await counter.skipSeconds(10);
    await expect(counter.getFigure('Vs best')).toContainText('−3');
  });

  test('announces a new best', async ({ app, page }) => {
    await counter.tapReps(21);
    await expect(app.getHeading('New best!')).toBeVisible();
    await expect.poll(() => app.getSpokenTexts()).toContain('New best!');

    await counter.skipSeconds(60);
    await page.clock.resume();
    await expect(summary.newBests).toContainText('60-second testWas 2021 reps');
  });
});
