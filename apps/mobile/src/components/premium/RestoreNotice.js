import { Notice } from '../ui';

/** The result of `restoreMutation`, once it has one. */
export function RestoreNotice({ restoreMutation, isPremium = false }) {
  if (restoreMutation.isError) {
    return (
      <Notice
        isError
        message="Purchases couldn’t be restored. Check your connection and try again."
      />
    );
  }
  if (!restoreMutation.isSuccess) return null;
  return (
    <Notice
      message={
        isPremium
          ? 'Premium is restored.'
          : 'No active subscription was found for this store account.'
      }
    />
  );
}
