import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import {
  EXPECTED_WIDGET_TEXTS,
  WIDGET_DATA,
  WIDGET_DAY,
  WIDGET_TURNOVER_CASES,
} from '../../../../../tests/support/widgetData';
import widgetNames from '../widgetNames.json';

const SMALL_WIDGET = {
  widgetName: widgetNames.android.small,
  widgetId: 1,
  width: 160,
  height: 190,
};
const MEDIUM_WIDGET = {
  widgetName: widgetNames.android.medium,
  widgetId: 2,
  width: 340,
  height: 190,
};

const treesByWidgetId = new Map();
const nativeWidgetModule = {
  getWidgetInfo: async (name) =>
    [SMALL_WIDGET, MEDIUM_WIDGET].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: ({ light }, _name, widgetId) => treesByWidgetId.set(widgetId, light),
};

let updateWidgets;
let runHeadlessTask;

const listTexts = (node) =>
  node.type === 'TextWidget' ? [node.props.text] : node.children.flatMap(listTexts);
const getDrawnTexts = ({ widgetId }) => listTexts(treesByWidgetId.get(widgetId));

beforeAll(() => {
  // The library chooses its native module as it loads.
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = nativeWidgetModule;
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_key, provideTask) => {
    runHeadlessTask = provideTask();
  });
  const androidWidgets = jest.requireActual('../homeScreenWidgets.android');
  androidWidgets.registerWidgets();
  updateWidgets = androidWidgets.updateWidgets;
});

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${WIDGET_DAY}T18:00:00`) });
  treesByWidgetId.clear();
  await AsyncStorage.clear();
});

test.each([
  ['small', SMALL_WIDGET],
  ['medium', MEDIUM_WIDGET],
])('an update draws the snapshot on the %s widget', async (size, widget) => {
  await updateWidgets(WIDGET_DATA, WIDGET_DAY);
  expect(getDrawnTexts(widget)).toEqual(EXPECTED_WIDGET_TEXTS[size]);
});

test('a widget added before the first launch shows the empty state', async () => {
  await runHeadlessTask({ ...MEDIUM_WIDGET, widgetAction: 'WIDGET_ADDED' });
  expect(getDrawnTexts(MEDIUM_WIDGET)).toEqual(EXPECTED_WIDGET_TEXTS.empty);
});

test.each(WIDGET_TURNOVER_CASES)(
  'at %s the headless task draws %j',
  async (time, expectedTexts) => {
    await updateWidgets(WIDGET_DATA, WIDGET_DAY);
    treesByWidgetId.clear();
    jest.setSystemTime(new Date(time));

    await runHeadlessTask({ ...SMALL_WIDGET, widgetAction: 'WIDGET_UPDATE' });

    expect(getDrawnTexts(SMALL_WIDGET)).toEqual(expectedTexts);
  },
);

test('a small widget that is widened takes the medium layout', async () => {
  await updateWidgets(WIDGET_DATA, WIDGET_DAY);
  await runHeadlessTask({ ...SMALL_WIDGET, width: 340, widgetAction: 'WIDGET_RESIZED' });
  expect(getDrawnTexts(SMALL_WIDGET)).toEqual(EXPECTED_WIDGET_TEXTS.medium);
});

test('a tap anywhere opens the app', async () => {
  await updateWidgets(WIDGET_DATA, WIDGET_DAY);
  expect(treesByWidgetId.get(SMALL_WIDGET.widgetId).props.clickAction).toBe('OPEN_APP');
});
