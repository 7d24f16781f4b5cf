import { Notice } from '../ui';

export const NoBillingNotice = () => (
  <Notice message="This build of Upcurl has no purchases, so Premium can’t be bought or restored." />
);
