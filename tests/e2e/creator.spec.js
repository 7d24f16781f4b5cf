import times from 'lodash/times';

import { CreatorPage } from './pages/CreatorPage';
import { PaywallPage } from './pages/PaywallPage';
import { expectAccessible } from './support/accessibility';
import { ACTIVE_ENTITLEMENT, buildBillingRecords } from './support/billingRecords';
import { test as baseTest, expect } from './support/fixtures';

const LADDER = {
  id: 'ladder',
  name: 'Ladder',
  updatedAt: 1,
  blocks: [
    { kind: 'reps', targetReps: 12 },
    { kind: 'rest', seconds: 45 },
    { kind: 'time', seconds: 90 },
  ],
};
const DETAIL_PATH = '/custom-workouts/ladder';
const EDIT_PATH = '/creator?editId=ladder';
const LAPSED_STATE = { entitlement: { ...ACTIVE_ENTITLEMENT, active: false } };

const test = baseTest.extend({
  creator: ({ app }, provideFixture) => provideFixture(new CreatorPage(app.page)),
});

const openAsPremium = (app, path, records) =>
  app.open({ path, isPremium: true, records: { customWorkouts: [LADDER], ...records } });

test('acceptance 6: a workout of 3 blocks appears in the picker in its dragged order', async ({
  app,
  page,
  creator,
}) => {
  await app.open({ isPremium: true });
  await app.getButton('Choose a workout').click();
  await app.getButton('Create workout').click();
  await creator.nameField.fill('Lunch break');
  await creator.addBlock('rest', '20');
  await creator.addBlock('reps', '15');
  await creator.addBlock('timed', '40');

  await creator.dragBlock(2, 0);
  await creator.expectAmounts(['40', '20', '15']);
  await creator.saveButton.click();

  await expect(page.getByRole('button', { name: 'Lunch break' })).toContainText(
    '0:40 timed, 0:20 rest, 15 reps',
  );
});

test('the buttons move and remove blocks of a saved workout', async ({ app, page, creator }) => {
  await openAsPremium(app, DETAIL_PATH);
  await app.getButton('Edit').click();

  await app.getButton('Move block 3 up').click();
  await app.getButton('Move block 1 down').click();
  await app.getButton('Remove block 3').click();
  await creator.saveButton.click();

  await expect(page.getByRole('listitem')).toHaveText(['1:30 timed', '12 reps']);
  await expectAccessible(page);
});

test('a refused save names each bad value and keeps what was typed', async ({
  app,
  page,
  creator,
}) => {
  await openAsPremium(app, EDIT_PATH);
  await creator.nameField.fill(' ');
  await creator.getAmountField(1).fill('2');

  await creator.saveButton.click();

  await expect(app.getText('Give the workout a name.')).toBeVisible();
  await expect(creator.blocks.nth(1)).toContainText('Enter 5 to 900 whole seconds.');
  await creator.expectAmounts(['12', '2', '90']);
  await expectAccessible(page);
});

test('an error moves with its block', async ({ app, creator }) => {
  await openAsPremium(app, EDIT_PATH);
  await creator.getAmountField(2).fill('');

  await app.getButton('Move block 3 up').click();

  await expect(creator.blocks.nth(1).getByRole('alert')).toHaveText(
    'Enter 5 to 3600 whole seconds.',
  );
  await expect(creator.blocks.getByRole('alert')).toHaveCount(1);
});

test('a workout without a set is refused', async ({ app, creator }) => {
  await openAsPremium(app, '/creator');

  await creator.saveButton.click();

  await expect(app.getText('Add at least one reps or timed block.')).toBeVisible();
});

test.describe('a workout of 30 blocks', () => {
  test.beforeEach(({ app }) => {
    const blocks = times(30, () => LADDER.blocks[0]);
    return openAsPremium(app, EDIT_PATH, { customWorkouts: [{ ...LADDER, blocks }] });
  });

  test('takes no more blocks', async ({ app }) => {
    await expect(app.getButton('Add reps block')).toBeDisabled();
  });

  test('scrolls to its first bad value on a refused save', async ({ creator }) => {
    await creator.getAmountField(25).fill('0');
    await creator.nameField.fill('Long ladder');

    await creator.saveButton.click();

    await expect(creator.getAmountField(25)).toBeInViewport();
  });
});

test('unsaved edits are kept when the user declines to leave', async ({ app, page, creator }) => {
  await openAsPremium(app, DETAIL_PATH);
  await app.getButton('Edit').click();
  await creator.getAmountField(0).fill('13');

  await page.goBack();
  await app.answerDialog('Keep editing');

  await expect(app.dialog).toBeHidden();
  await creator.expectAmounts(['13', '45', '90']);
});

test('discarded edits leave the workout unchanged', async ({ app, page }) => {
  await openAsPremium(app, DETAIL_PATH);
  await app.getButton('Edit').click();
  await app.getButton('Remove block 1').click();

  await app.getButton('Back').click();
  await app.answerDialog('Discard');

  await expect(page.getByRole('listitem')).toHaveText(['12 reps', '0:45 rest', '1:30 timed']);
});

test('a duplicate is saved beside its original', async ({ app, page, creator }) => {
  await openAsPremium(app, DETAIL_PATH);

  await app.getButton('Duplicate').click();
  await creator.saveButton.click();

  await expect(page.getByRole('button', { name: /^Ladder/ })).toHaveText([
    /^Ladder copy/,
    /^Ladder2 sets/,
  ]);
});

test('an edit in progress can be saved after premium expires', async ({ app, page, creator }) => {
  await page.clock.install();
  await openAsPremium(app, DETAIL_PATH);
  await app.getButton('Edit').click();
  await creator.nameField.fill('Renamed');

  await new PaywallPage(app.page).replaceBillingState(LAPSED_STATE);
  await page.clock.fastForward('01:00');
  await creator.saveButton.click();

  await expect(app.getHeading('Renamed')).toBeVisible();
  await expect(app.getButton('Unlock with Premium')).toBeVisible();
});

test('a link to the creator is locked without premium', async ({ app, page, creator }) => {
  await app.open({ path: '/creator' });

  await expect(app.getButton('Unlock with Premium')).toBeVisible();
  await expect(creator.nameField).toBeHidden();
  await expectAccessible(page);
});

test('a workout can be viewed and deleted after premium lapses', async ({ app, page }) => {
  await app.open({ records: { customWorkouts: [LADDER], ...buildBillingRecords(LAPSED_STATE) } });
  await app.getButton('Choose a workout').click();
  await page.getByRole('button', { name: /^Ladder/ }).click();
  await expect(page.getByRole('listitem')).toHaveCount(3);

  await app.getButton('Delete workout').click();
  await app.answerDialog('Delete');

  await expect(app.getHeading('Your workouts')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Ladder/ })).toBeHidden();
});
