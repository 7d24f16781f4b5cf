import { createWidget } from 'expo-widgets';

import { colors } from '../config/theme';
import { parseDay } from '../domain/progress/calendarDay';
import { createWidgetTimeline } from '../domain/widgets/widgetTimeline';
import { IosWidget } from './ios/IosWidget';
import { formatWidgetContent } from './widgetContent';
import widgetNames from './widgetNames.json';

let widget;

/** Stores the compiled layout in the app group, where the widget extension reads it. */
export function registerWidgets() {
  widget = createWidget(widgetNames.ios, IosWidget);
}

/** WidgetKit shows each entry from its `date`, without running the app. */
export async function updateWidgets(widgetData, today) {
  widget.updateTimeline(
    createWidgetTimeline(widgetData, today).map((snapshot) => ({
      date: parseDay(snapshot.day),
      props: { content: formatWidgetContent(snapshot), colors },
    })),
  );
}
