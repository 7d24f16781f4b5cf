import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { planService } from '../../../apps/mobile/src/services/plan/planService';
import { settingsService } from '../../../apps/mobile/src/services/profile/settingsService';
import { sessionService } from '../../../apps/mobile/src/services/sessions/sessionService';
import { customWorkoutService } from '../../../apps/mobile/src/services/workouts/customWorkoutService';
import { fakePhone } from '../../../apps/mobile/tests/fakePhone';
import { localBilling } from '../../../dev/billing/localBilling';
import { localMediaStore } from '../../../dev/media';
import { buildPlan } from '../../support/buildPlan';
import { buildSession } from '../../support/buildSession';
import {
  advanceTime,
  expectText,
  launchApp,
  listModalTitles,
  pressControl,
  setUpPhoneApp,
} from '../support/phoneApp';

const SESSION = buildSession();
const ASSESSMENT = buildSession({ type: 'assessment', day: '2027-01-07' });
const CUSTOM_WORKOUT = {
  id: '0b5f1c2d-5b6a-4c7d-8e9f-0a1b2c3d4e5f',
  name: 'Ladder',
  blocks: [
    { kind: 'reps', targetReps: 1 },
    { kind: 'rest', seconds: 30 },
    { kind: 'time', seconds: 30 },
  ],
};
const SESSION_PATH = `history/${SESSION.id}`;
const CUSTOM_WORKOUT_PATH = `custom-workouts/${CUSTOM_WORKOUT.id}`;
const COUNTDOWN_MS = 10_000;

function saveMedia(kind, fileDetails) {
  const file = new File(Paths.cache, kind);
  file.create();
  return localMediaStore.save(SESSION.id, kind, { uri: file.uri, ...fileDetails });
}

async function finishFirstSet() {
  await launchApp(CUSTOM_WORKOUT_PATH);
  await pressControl('Start workout');
  await pressControl('Switch camera');
  await pressControl(/Count by tapping/, 'radio');
  await pressControl('Start counting');
  await advanceTime(COUNTDOWN_MS);
  await pressControl('Count a rep');
}

setUpPhoneApp(() => import('../../../dev'));

beforeAll(async () => {
  await saveMedia('photo', { mimeType: 'image/jpeg' });
  await saveMedia('video', { mimeType: 'video/mp4', durationSec: 5 });
});

beforeEach(async () => {
  await sessionService.addSessions([SESSION, ASSESSMENT]);
  await planService.writePlan(buildPlan());
  await customWorkoutService.saveWorkout(CUSTOM_WORKOUT);
});

describe('a new user', () => {
  beforeEach(() => settingsService.updateSettings({ hasOnboarded: false }));

  test.each([
    ['Get started', []],
    ['Can Upcurl use your camera?', ['Get started']],
    ['Where do you train?', ['Get started', 'Continue']],
    ['Ready to train safely?', ['Get started', 'Continue', 'Continue']],
  ])('reaches "%s"', async (expectedText, buttonNames) => {
    await launchApp();

    for (const name of buttonNames) await pressControl(name);

    expectText(expectedText);
  });
});

describe('a guest', () => {
  test('opens the terms in the sheet of the Paywall', async () => {
    await launchApp('workouts');

    await pressControl(/Create workout/);
    await pressControl('Terms of use');

    expect(listModalTitles()).toEqual(['Terms of use']);
  });

  test('gets a second question once the first has closed', async () => {
    await launchApp(SESSION_PATH);

    await pressControl('Delete workout');
    await pressControl('Delete workout');

    expect(listModalTitles()).toEqual(['Delete its 1 photo and 1 clip too?']);
  });

  test('opens the password reset', async () => {
    await launchApp('sign-in');

    await pressControl('Forgot your password?');

    expectText('Send reset link');
  });
});

describe('a premium guest', () => {
  beforeEach(() => localBilling.completePurchase('premium.yearly'));

  test.each([
    ['Home', '', 'Today’s workout'],
    ['Progress', 'progress', 'Personal bests'],
    ['Journal', 'journal', '1 photo and 1 clip'],
    ['Community', 'community', 'Train with friends'],
    ['Assessment', 'assessment', 'Start the test'],
    ['AssessmentResult', `assessment/${ASSESSMENT.id}`, 'Your baseline'],
    ['Plan', 'plan', 'How it adapts'],
    ['WorkoutPicker', 'workouts', 'Ladder'],
    ['CustomWorkout', CUSTOM_WORKOUT_PATH, 'Duplicate'],
    ['WorkoutCreator', `creator?editId=${CUSTOM_WORKOUT.id}`, 'Save workout'],
    ['History', 'history', 'January 2027'],
    ['SessionDetail', SESSION_PATH, 'Rep by rep'],
    ['Settings', 'settings', 'Export backup'],
    ['EditProfile', 'settings/profile', 'Social links'],
    ['Privacy', 'privacy', 'Privacy policy'],
    ['Terms', 'terms', 'Terms of use'],
    ['Licenses', 'licenses', /open-source work/],
    ['SignIn', 'sign-in?mode=signUp', 'I already have an account'],
    ['JoinGroup', 'join/ABCD2345', 'You’re invited'],
    ['BillingSimulator', 'dev/billing', 'Store events'],
    ['WidgetPreview', 'widget-preview', 'day streak'],
  ])('opens the screen %s', async (_routeName, path, expectedText) => {
    await launchApp(path);

    expectText(expectedText);
  });

  test.each([
    ['Country', 'settings', /^Country/],
    ['Level', 'settings', /^Level/],
    ['Upcurl Premium', 'settings', /Upcurl Premium/],
    ['See how you compare', `assessment/${ASSESSMENT.id}`, /See how you compare/],
    ['Share your workout', SESSION_PATH, 'Share'],
    ['Skip day 1?', 'plan', 'Skip'],
  ])('opens the modal "%s"', async (title, path, buttonName) => {
    await launchApp(path);

    await pressControl(buttonName);

    expect(listModalTitles()).toEqual([title]);
  });

  test.each(['photo', 'clip'])('opens a %s', async (noun) => {
    await launchApp('journal');

    await pressControl(new RegExp(`^${noun},`, 'i'));

    expect(screen.getByRole('button', { name: `Share ${noun}` })).toBeEnabled();
  });

  test.each([
    ['authorized', 'Stand your phone on the floor'],
    ['denied', 'Camera access is off'],
  ])('opens the Counter with the camera %s', async (permissionStatus, expectedText) => {
    fakePhone.permissionStatus = permissionStatus;
    await launchApp(CUSTOM_WORKOUT_PATH);

    await pressControl('Start workout');

    expectText(expectedText);
  });

  test('cannot record a clip while the camera is starting', async () => {
    await launchApp(CUSTOM_WORKOUT_PATH);
    await pressControl('Start workout');

    expectText('Starting the camera…');
    expect(screen.getByRole('button', { name: 'Record clip' })).toBeDisabled();
  });

  test('rests after a set', async () => {
    await finishFirstSet();

    expectText('Rest');
  });

  test('opens the Summary', async () => {
    await finishFirstSet();

    await pressControl('End workout');
    await pressControl('End workout');

    expectText('Discard workout');
  });
});
