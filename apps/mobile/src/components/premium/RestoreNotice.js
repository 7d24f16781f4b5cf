import { getPremiumStatus } from '../../domain/premium/entitlement';
import { Notice } from '../ui';

/** The result of `restoreMutation`, once it has one. */
export function RestoreNotice({ restoreMutation: { isError, isSuccess, data, submittedAt } }) {
  if (isError) {
    return (
      <Notice
        isError
        message="Purchases couldn’t be restored. Check your connection and try again."
      />
    );
  }
  if (!isSuccess) return null;
  return getPremiumStatus(data, submittedAt) === 'active' ? (
    <Notice message="Premium is restored." />
  ) : (
    <Notice message="No active subscription was found for this store account." />
  );
}
