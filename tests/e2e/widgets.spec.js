import { buildSession } from '../support/buildSession';
import { CounterPage } from './pages/CounterPage';
import { SummaryPage } from './pages/SummaryPage';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const getWidget = (page, size) => page.getByRole('group', { name: `${size} widget` });

test('acceptance 7: after workouts on two consecutive days, Home and the widget show a streak of 2', async ({
  app,
  context,
  page,
}) => {
  const counter = new CounterPage(page);
  await context.grantPermissions([]);
  await page.clock.install({ time: new Date('2027-01-08T12:00:00') });
  await app.open({ sessions: [buildSession({ day: '2027-01-07', totalReps: 20 })] });
  await app.getButton('Free count').click();
  await counter.startTapCounting();
  await counter.tapReps(12);
  await counter.endWorkout();

  await new SummaryPage(page).saveWorkout();

  await expect(app.streak).toHaveAccessibleName('Streak: 2 days');
  await app.getButton('Profile and settings').click();
  await app.getButton('Widget preview').click();
  await expect(getWidget(page, 'Small')).toHaveText('2 day streak 12 reps today', {
    useInnerText: true,
  });
  await expect(getWidget(page, 'Medium')).toContainText('12 Today 32 Week', { useInnerText: true });
  await expectAccessible(page);
});

test('without workouts the widget says so', async ({ app, page }) => {
  await app.open({ path: '/widget-preview' });

  await expect(getWidget(page, 'Small')).toContainText('No workouts yet');
});
