import LayoutGrid from 'lucide-react-native/icons/layout-grid';

export const widgetPreviewRoute = {
  name: 'WidgetPreview',
  path: 'widget-preview',
  title: 'Widget preview',
  icon: LayoutGrid,
  getComponent: () => require('./WidgetPreviewScreen').WidgetPreviewScreen,
};
