import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import {
  AppRegistry,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  Platform,
  ScrollView,
  UIManager,
} from 'react-native';
import { Errata } from 'yoga-layout/load';

import { settingsService } from '../../../apps/mobile/src/services/profile/settingsService';
import { resetFakePhone } from '../../../apps/mobile/tests/fakePhone';
import { computeLayout, getViewText, loadLayoutEngine } from './yogaLayout';

// One platform has the smallest supported screen, on which more rows wrap.
const WINDOW_SIZES = { ios: { width: 390, height: 844 }, android: { width: 320, height: 568 } };
const WINDOW = { ...WINDOW_SIZES[Platform.OS], scale: 3, fontScale: 1 };
const FRAME_INTERVAL_MS = 130;
// React commits between steps. Together they outlast a screen's or a modal's transition.
const SETTLE_STEPS_MS = [1, 1, 300, 300, 20, 1];
// react-native-modal still calls it, and React Native warns once.
const IGNORED_WARNING = 'InteractionManager has been deprecated';

let RootComponent;

/**
 * Runs the entry file that `importEntry` imports. Each test of the file starts as a user who has
 * finished onboarding, and fails on a console error or warning.
 */
export function setUpPhoneApp(importEntry) {
  const consoleMessages = [];

  beforeAll(async () => {
    await loadLayoutEngine();
    jest.useFakeTimers({ now: new Date('2027-01-08T18:00:00') });
    Dimensions.set({ window: WINDOW, screen: WINDOW });
    for (const level of ['error', 'warn']) {
      jest.spyOn(console, level).mockImplementation((...args) => {
        consoleMessages.push(format(...args));
      });
    }
    jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_name, getComponent) => {
      RootComponent = getComponent();
    });
    // react-native-screens checks that its native views are linked.
    UIManager.getViewManagerConfig.mockReturnValue({});
    // Under Jest, Reanimated follows a ScrollView through DOM events.
    ScrollView.prototype.getScrollableNode.mockReturnValue(new EventTarget());
    await importEntry();
    // The worklets mock runs a frame every millisecond.
    globalThis.requestAnimationFrame = (callback) =>
      setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
    globalThis.cancelAnimationFrame = (frameId) => clearTimeout(frameId);
  });

  beforeEach(async () => {
    jest.clearAllMocks();
    resetFakePhone();
    await AsyncStorage.clear();
    await settingsService.updateSettings({ hasOnboarded: true });
  });

  afterEach(() => {
    const messages = consoleMessages.splice(0);
    expect(messages.filter((message) => !message.includes(IGNORED_WARNING))).toEqual([]);
  });
}

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const getViewName = (view) =>
  view.props.accessibilityLabel ?? view.props['aria-label'] ?? getViewText(view);

/** Lists the props of each view that a screen reader stops at without anything to say. */
function listUnnamedControls(view) {
  if (typeof view === 'string' || view.props['aria-hidden']) return [];
  if (view.props.accessible) return getViewName(view) ? [] : [view.props];
  return (view.children ?? []).flatMap(listUnnamedControls);
}

/** Describes each control whose size on a phone is not its size under CSS, and so in a browser. */
function listDeviatingControls(rootView) {
  const cssLayout = computeLayout(rootView, Errata.None);
  const formatSize = ({ width, height }) => `${width}×${height}`;
  return computeLayout(rootView).flatMap(({ view, frame }, index) => {
    const [phoneSize, cssSize] = [frame, cssLayout[index].frame].map(formatSize);
    if (!view.props.accessible || phoneSize === cssSize) return [];
    return `"${getViewName(view)}" is ${phoneSize}, not ${cssSize}`;
  });
}

/** Lets queries and transitions finish, reports each view's layout to it, and checks every control. */
export async function settleApp() {
  for (const durationMs of SETTLE_STEPS_MS) await advanceTime(durationMs);
  await act(async () => {
    for (const { view, frame } of computeLayout(screen.toJSON())) {
      view.props.onLayout?.({ nativeEvent: { layout: frame }, persist() {} });
    }
  });
  const rootView = screen.toJSON();
  expect(listUnnamedControls(rootView)).toEqual([]);
  expect(listDeviatingControls(rootView)).toEqual([]);
}

/** Starts the app from cold, as the link to `path` does. */
export async function launchApp(path = '') {
  Linking.getInitialURL.mockResolvedValue(`upcurl://${path}`);
  await renderAsync(<RootComponent />);
  await settleApp();
}

/** Delivers the link to `path` to the running app. */
export async function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url: `upcurl://${path}` }));
  await settleApp();
}

/** Presses a control that a screen reader can reach. Of several, it takes a modal's, the last. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settleApp();
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

/** The titles of the open modals, outermost first. */
export function listModalTitles() {
  const modals = screen.root.findAll(({ type }) => type === 'Modal');
  return modals.map((modal) => modal.findAllByProps({ role: 'heading' })[0].props.children);
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
