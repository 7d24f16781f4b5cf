import { registerApp } from '@upcurl/mobile/registerApp';

import { localBilling } from './billing/localBilling';
import { localMediaStore } from './media';

registerApp({
  billing: localBilling,
  mediaStore: localMediaStore,
import { devFirebase } from './emulators/devFirebase';

registerApp({
  billing: localBilling,
  firebase: devFirebase,
});
