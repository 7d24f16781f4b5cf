import { WidgetPreviewScreen } from './WidgetPreviewScreen';

export const widgetPreviewRoute = {
  name: 'WidgetPreview',
  path: 'widget-preview',
  title: 'Widget preview',
  component: WidgetPreviewScreen,
};
