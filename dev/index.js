import { registerApp } from '@upcurl/mobile/registerApp';

import { localBilling } from './billing/localBilling';

registerApp({
  billing: localBilling,
});
