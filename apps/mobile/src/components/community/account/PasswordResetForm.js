import MailCheck from 'lucide-react-native/icons/mail-check';

import { passwordResetSchema } from '../../../domain/community/credentials';
import { useSendPasswordReset } from '../../../hooks/community/useAuth';
import { useMutationForm } from '../../../hooks/community/useMutationForm';
import { Button, Notice } from '../../ui';
import { MutationError } from '../MutationError';
import { EmailField } from './CredentialFields';

export function PasswordResetForm({ email, onChangeMode }) {
  const sendReset = useSendPasswordReset();
  const { control, submitForm, getValues } = useMutationForm(sendReset, {
    schema: passwordResetSchema,
    defaultValues: { email },
  });

  return (
    <>
      <EmailField control={control} returnKeyType="send" onSubmitEditing={submitForm} />
      <MutationError mutation={sendReset} />
      {sendReset.isSuccess && (
        <Notice
          icon={MailCheck}
          message={`If ${sendReset.variables.email} has an account, a reset link is on its way.`}
        />
      )}
      <Button label="Send reset link" isLoading={sendReset.isPending} onPress={submitForm} />
      <Button
        label="Back to sign-in"
        variant="plain"
        isCompact
        onPress={() => onChangeMode('signIn', getValues('email'))}
      />
    </>
  );
}
