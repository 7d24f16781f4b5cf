import { signInSchema } from '../../../domain/community/credentials';
import { useSignIn } from '../../../hooks/community/useAuth';
import { useMutationForm } from '../../../hooks/community/useMutationForm';
import { Button, Column } from '../../ui';
import { MutationError } from '../MutationError';
import { EmailField, PasswordField } from './CredentialFields';

export function SignInForm({ email, onChangeMode }) {
  const signIn = useSignIn();
  const { control, submitForm, setFocus, getValues } = useMutationForm(signIn, {
    schema: signInSchema,
    defaultValues: { email, password: '' },
  });

  const changeMode = (mode) => onChangeMode(mode, getValues('email'));

  return (
    <>
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      <MutationError mutation={signIn} />
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      <Column>
        <Button
          label="Create an account"
          variant="plain"
          isCompact
          onPress={() => changeMode('signUp')}
        />
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() => changeMode('reset')}
        />
      </Column>
    </>
  );
}
