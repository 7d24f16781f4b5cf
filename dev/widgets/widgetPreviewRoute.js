import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { WidgetPreviewScreen } from './WidgetPreviewScreen';

export const widgetPreviewRoute = {
  name: 'WidgetPreview',
  path: 'widget-preview',
  title: 'Widget preview',
  icon: LayoutGrid,
  component: WidgetPreviewScreen,
};
