import { useNavigation } from '@react-navigation/native';

import { PASSWORD_MIN_LENGTH, signUpSchema } from '../../../domain/community/credentials';
import { DEFAULT_DISPLAY_NAME } from '../../../domain/profile/profile';
import { useSignUp } from '../../../hooks/community/useAuth';
import { useMutationForm } from '../../../hooks/community/useMutationForm';
import { useProfile } from '../../../hooks/profile/useProfile';
import { Button, Column, FormTextField, Row, Text } from '../../ui';
import { MutationError } from '../MutationError';
import { EmailField, PasswordField } from './CredentialFields';

function TermsNotice() {
  const navigation = useNavigation();
  const linkProps = { variant: 'plain', isCompact: true };
  return (
    <Column marginTop="auto">
      <Text variant="caption" textAlign="center">
        By creating an account you accept the terms of use.
      </Text>
      <Row flexWrap="wrap" justifyContent="center">
        <Button {...linkProps} label="Terms" onPress={() => navigation.navigate('Terms')} />
        <Button {...linkProps} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </Column>
  );
}

export function SignUpForm({ email, onChangeMode }) {
  const localName = useProfile().data?.displayName ?? '';
  const signUp = useSignUp();
  const { control, submitForm, setFocus, getValues } = useMutationForm(signUp, {
    schema: signUpSchema,
    defaultValues: {
      displayName: localName === DEFAULT_DISPLAY_NAME ? '' : localName,
      email,
      password: '',
    },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown on leaderboards with your country, level and results."
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        autoComplete="new-password"
        hint={`At least ${PASSWORD_MIN_LENGTH} characters.`}
        onSubmitEditing={submitForm}
      />
      <MutationError mutation={signUp} />
      <Button label="Create account" isLoading={signUp.isPending} onPress={submitForm} />
      <Button
        label="I already have an account"
        variant="plain"
        isCompact
        onPress={() => onChangeMode('signIn', getValues('email'))}
      />
      <TermsNotice />
    </>
  );
}
