import { auth, buildMember, firestore, seedAccount, seedGroup } from '../../dev/seed/emulatorData';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { isFirebaseUrl } from './pages/CommunityPage';
import { expectAccessible } from './support/accessibility';
import {
  buildMaxTestSession,
  buildUnsavedMaxTest,
  COLD_START_TIMEOUT,
  expect,
  test,
} from './support/communityFixtures';

test('a guest neither loads the Firebase SDK nor calls Firebase', async ({ app, page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  const countSdkRequests = () =>
    urls.filter(({ pathname }) => /createBackend/.test(pathname)).length;

  await app.open({ path: '/community', sessions: [buildMaxTestSession(30)] });
  await expect(app.getHeading('Train with friends')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Sign in').click();
  await app.getButton('Forgot your password?').click();
  expect(urls.filter(isFirebaseUrl)).toEqual([]);
  expect(countSdkRequests()).toBe(0);

  await app.submitForm({ Email: 'nobody@example.com' }, 'Send reset link');
  await expect.poll(countSdkRequests).toBe(1);
});

test('sign-up uploads the best camera-counted result under the public name', async ({
  app,
  page,
}) => {
  const { email } = buildMember();
  const sessions = [
    buildMaxTestSession(24),
    buildMaxTestSession(31),
    buildMaxTestSession(90, { verified: false }),
  ];
  await app.open({ path: '/community', sessions });
  await app.getButton('Create account').click();
  await app.submitForm({ Email: ` ${email} `, Password: TEST_PASSWORD }, 'Create account');
  await expect(app.getText('Use at least 3 characters.')).toBeVisible();
  await expectAccessible(page);

  await app.submitForm({ 'Display name': 'Ana Lind' }, 'Create account');

  await expect(app.ownRank).toHaveAccessibleName(/31 reps/);
  const { uid } = await auth.getUserByEmail(email);
  const entry = await firestore.doc(`leaderboard/${uid}_maxReps_all`).get();
  expect(entry.get('displayName')).toBe('Ana Lind');
});

test('a refused or unreachable sign-in is explained, and a reset link can be sent', async ({
  app,
  page,
}) => {
  const { email } = await seedAccount();
  await app.open({ path: '/sign-in' });

  await app.blockFirebase();
  await app.submitForm({ Email: email, Password: 'wrong password' }, 'Sign in');
  await expect(app.getText('can’t reach the server')).toBeVisible();
  await app.unblockFirebase();
  await app.getButton('Sign in').click();
  await expect(app.getText('That email and password don’t match.')).toBeVisible();
  await expectAccessible(page);

  await app.getButton('Forgot your password?').click();
  const resetResponse = page.waitForResponse(/sendOobCode/);
  await app.getButton('Send reset link').click();
  expect(await (await resetResponse).json()).toMatchObject({ email });
  await expect(app.getText('a reset link is on its way')).toBeVisible();
  await expectAccessible(page);
});

test.describe('a second account on one phone', () => {
  test.beforeEach(async ({ app }) => {
    const first = await seedAccount();
    await seedGroup({ name: 'Private crew', members: [first] });
    await app.openAs(first, {
      sessions: [buildMaxTestSession(31)],
      records: buildUnsavedMaxTest(12),
    });
    await expect(app.ownRank).toHaveAccessibleName(/31 reps/);
    await app.signOut();
    await app.signIn(await seedAccount());
  });

  test('gets the history once it agrees', async ({ app, page }) => {
    await expect(app.getHeading('Add this phone’s workouts?')).toBeVisible();
    await expectAccessible(page);
    await app.answerDialog('Add them');
    await expect(app.ownRank).toHaveAccessibleName(/31 reps/);
  });

  test("gets none of the first one's history or cached data if it declines", async ({
    app,
    page,
  }) => {
    await app.answerDialog('Only new workouts');
    await app.saveDraft();
    await expect(app.ownRank).toHaveAccessibleName(/12 reps/);
    await app.openTab('Groups');
    await expect(app.getHeading('No groups yet')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private crew');
  });
});

test('deleting the account needs the password, signs out both phones and keeps workouts', async ({
  app,
  secondApp,
  page,
}) => {
  const ana = await seedAccount();
  await secondApp.openAs(ana);
  await app.openAs(ana, { sessions: [buildMaxTestSession(31)] });
  await expect(app.ownRank).toBeVisible();
  await app.getButton('Profile and settings').click();
  await app.getButton('Delete account').click();

  await app.getField('Password').fill('wrong password');
  await app.answerDialog('Delete account');
  await expect(app.getText('don’t match')).toBeVisible();
  await expectAccessible(page);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.answerDialog('Delete account');

  await expect(app.dialog).toHaveCount(0, COLD_START_TIMEOUT);
  await expect(secondApp.getHeading('Train with friends')).toBeVisible();
  const entries = await firestore.collection('leaderboard').where('userId', '==', ana.id).get();
  expect(entries.size).toBe(0);
  await app.getButton('Back').click();
  await expect(app.streak).toHaveAccessibleName(/1 day/);
});
