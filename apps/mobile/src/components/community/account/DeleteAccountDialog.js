import { useToast } from '../../../contexts/ToastContext';
import { passwordSchema } from '../../../domain/community/credentials';
import { useDeleteAccount } from '../../../hooks/community/useAuth';
import { useMutationForm } from '../../../hooks/community/useMutationForm';
import { Button, Dialog } from '../../ui';
import { MutationError } from '../MutationError';
import { PasswordField } from './CredentialFields';

export function DeleteAccountDialog({ isVisible, onClose }) {
  const showToast = useToast();
  const deleteAccount = useDeleteAccount();
  const { control, submitForm, reset } = useMutationForm(deleteAccount, {
    schema: passwordSchema,
    defaultValues: { password: '' },
    onSuccess() {
      onClose();
      showToast('Your account was deleted.');
    },
  });

  function handleClose() {
    if (!deleteAccount.isPending) onClose();
  }

  function handleHidden() {
    reset();
    deleteAccount.reset();
  }

  return (
    <Dialog
      isVisible={isVisible}
      title="Delete your account?"
      message="This erases your results, messages and group memberships for good. Groups you own pass to their longest-standing member. Workouts on this phone stay."
      onClose={handleClose}
      onHidden={handleHidden}
    >
      <PasswordField control={control} returnKeyType="done" />
      <MutationError mutation={deleteAccount} />
      <Button
        label="Delete account"
        variant="danger"
        isLoading={deleteAccount.isPending}
        onPress={submitForm}
      />
      <Button label="Cancel" variant="plain" disabled={deleteAccount.isPending} onPress={onClose} />
    </Dialog>
  );
}
