import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { toDay } from '../domain/progress/calendarDay';
import { createWidgetSnapshot, widgetSnapshotSchema } from '../domain/widgets/widgetSnapshot';
import { createWidgetTimeline, selectSnapshot } from '../domain/widgets/widgetTimeline';
import { recordStore } from '../services/storage/recordStore';
import { AndroidWidget } from './android/AndroidWidget';
import { formatWidgetContent } from './widgetContent';
import widgetNames from './widgetNames.json';

const TIMELINE_KEY = 'widgetTimeline';
const FRESH_INSTALL_DATA = { summaries: [], nextWorkout: null };

const timelineSchema = widgetSnapshotSchema.array().min(1);

const renderSnapshot = (snapshot, { width, height }) => (
  <AndroidWidget content={formatWidgetContent(snapshot)} width={width} height={height} />
);

/** Runs without the app's UI when a widget is added, resized or due for its periodic update. */
async function handleWidgetTask({ widgetInfo, renderWidget }) {
  const today = toDay(Date.now());
  const timeline = await recordStore.read(TIMELINE_KEY, timelineSchema);
  const snapshot = timeline
    ? selectSnapshot(timeline, today)
    : createWidgetSnapshot(FRESH_INSTALL_DATA, today);
  renderWidget(renderSnapshot(snapshot, widgetInfo));
}

/** Must run as the bundle loads, because a headless task mounts no component. */
export function registerWidgets() {
  registerWidgetTaskHandler(handleWidgetTask);
}

/** The stored timeline lets the headless task draw a widget without reading every session. */
export async function updateWidgets(widgetData, today) {
  const timeline = createWidgetTimeline(widgetData, today);
  await recordStore.write(TIMELINE_KEY, timelineSchema, timeline);
  const renderWidget = (widgetInfo) => renderSnapshot(timeline[0], widgetInfo);
  for (const widgetName of Object.values(widgetNames.android)) {
    await requestWidgetUpdate({ widgetName, renderWidget });
  }
}
