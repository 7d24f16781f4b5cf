import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { Linking } from 'react-native';

import { App } from '../../apps/mobile/App';
import { DEFAULT_DEPENDENCIES } from '../../apps/mobile/src/contexts/DependenciesContext';
import { settingsService } from '../../apps/mobile/src/services/profile/settingsService';
import { logger } from '../../apps/mobile/src/utils/logger';
import { registerWidgets } from '../../apps/mobile/src/widgets/homeScreenWidgets';
import { fakePhone } from '../../apps/mobile/tests/fakePhone';
import { createSitUps } from '../../dev/athlete/motion';
import {
  playLyingFrames,
  playRoutine,
  setUpPhoneCamera,
  waitForCamera,
} from './support/phoneCamera';

jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: async () => {},
}));

const SCREEN_TIMEOUT = { timeout: 60_000 };
const READY_FRAME_COUNT = 30;

// Queries such as findBy advance fake timers, which skips the countdown.
jest.useFakeTimers();
setUpPhoneCamera();
beforeAll(registerWidgets);

beforeEach(async () => {
  await AsyncStorage.clear();
  await settingsService.updateSettings({ hasOnboarded: true });
});

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }, SCREEN_TIMEOUT));
}

async function openCounter() {
  await renderAsync(<App dependencies={DEFAULT_DEPENDENCIES} />);
  await pressButton('Free count');
}

async function playOneRep() {
  await waitForCamera();
  await playLyingFrames(READY_FRAME_COUNT);
  await screen.findByLabelText('Rep count', {}, SCREEN_TIMEOUT);
  await playLyingFrames(3);
  await playRoutine(createSitUps({ repCount: 1 }));
}

test('a sit-up in front of the camera is shown and spoken', async () => {
  await openCounter();

  await playOneRep();

  expect(screen.getByLabelText('Rep count')).toHaveTextContent('1');
  expect(speak).toHaveBeenLastCalledWith('1', expect.anything());
});

test('a sit-up is counted on the CPU when the delegate fails', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  fakePhone.delegateFailure = 'run';
  await openCounter();

  await playOneRep();

  expect(screen.getByLabelText('Rep count')).toHaveTextContent('1');
});

test('a denied camera is explained, with a link to Settings', async () => {
  fakePhone.permissionStatus = 'denied';
  await openCounter();

  await pressButton('Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});
