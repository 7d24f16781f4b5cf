import { createWidget } from 'expo-widgets';

import {
  EMPTY_WIDGET_DATA,
  EXPECTED_WIDGET_TEXTS,
  WIDGET_DATA,
  WIDGET_DAY,
  WIDGET_TURNOVER_CASES,
} from '../../../../../tests/support/widgetData';
import { evaluateLayout, loadWidgetRuntime } from '../../../tests/iosWidgetRuntime';
import { registerWidgets, updateWidgets } from '../homeScreenWidgets.ios';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

let layout;
let timeline;

const listChildren = (node) => [node.props.children ?? []].flat();
const listTexts = (node) =>
  node.type === 'TextView' ? [node.props.text] : listChildren(node).flatMap(listTexts);
const listModifierTypes = (node) => node.props.modifiers.map(({ $type }) => $type);

function renderWidget({ time = `${WIDGET_DAY}T18:00:00`, ...environment } = {}) {
  const { props } = timeline.findLast(({ date }) => date <= new Date(time));
  return evaluateLayout(layout, props, { widgetFamily: 'systemSmall', ...environment });
}

beforeAll(() => {
  createWidget.mockImplementation((_name, compiledLayout) => {
    layout = compiledLayout;
    return { updateTimeline: (entries) => (timeline = entries) };
  });
  registerWidgets();
  loadWidgetRuntime();
});

beforeEach(() => updateWidgets(WIDGET_DATA, WIDGET_DAY));

test.each([
  ['systemSmall', EXPECTED_WIDGET_TEXTS.small],
  ['systemMedium', EXPECTED_WIDGET_TEXTS.medium],
])('the %s widget shows the snapshot', (widgetFamily, expectedTexts) => {
  expect(listTexts(renderWidget({ widgetFamily }))).toEqual(expectedTexts);
});

test('without workouts the widget shows its empty state', async () => {
  await updateWidgets(EMPTY_WIDGET_DATA, WIDGET_DAY);
  expect(listTexts(renderWidget())).toEqual(EXPECTED_WIDGET_TEXTS.empty);
});

test.each(WIDGET_TURNOVER_CASES)('at %s the timeline shows %j', (time, expectedTexts) => {
  expect(listTexts(renderWidget({ time }))).toEqual(expectedTexts);
});

test('from iOS 17 the widget sets its container background', () => {
  const root = renderWidget({ widgetContentMargins: CONTENT_MARGINS });
  expect(listModifierTypes(root)).toEqual(['frame', 'containerBackground']);
});

test('before iOS 17 the widget draws its own margins and background', () => {
  expect(listModifierTypes(renderWidget())).toEqual(['padding', 'frame', 'background']);
});

test('the placeholder, which has no props, shows no text', () => {
  expect(listTexts(evaluateLayout(layout, {}, { widgetFamily: 'systemSmall' }))).toEqual([]);
});
