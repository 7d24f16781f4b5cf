import { registerApp } from '@upcurl/mobile/registerApp';
import { Platform } from 'react-native';

import { athleteVideoSource } from './athlete/videoSource';
import { billingSimulatorRoute } from './billing/BillingSimulatorScreen';
import { localBilling } from './billing/localBilling';
import { devFirebase } from './emulators/devFirebase';
import { localMediaStore } from './media';
import { widgetPreviewRoute } from './widgets/widgetPreviewRoute';

registerApp({
  billing: localBilling,
  // The athlete is drawn on a canvas, which only a browser has.
  extraVideoSource: Platform.OS === 'web' ? athleteVideoSource : null,
  mediaStore: localMediaStore,
  firebase: devFirebase,
  extraRoutes: [billingSimulatorRoute, widgetPreviewRoute],
});
