import { useEffect, useState } from 'react';

import { PasswordResetForm } from '../../components/community/account/PasswordResetForm';
import { SignInForm } from '../../components/community/account/SignInForm';
import { SignUpForm } from '../../components/community/account/SignUpForm';
import { CommunityUnavailable } from '../../components/community/MemberGate';
import { Column, LogoMark, Screen, Text } from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useUserId } from '../../hooks/community/useAccount';

const MODES = {
  signIn: {
    Form: SignInForm,
    title: 'Sign in',
    message: 'Your best camera-counted results go on the leaderboards.',
  },
  signUp: {
    Form: SignUpForm,
    title: 'Create account',
    message: 'Your photos, clips and workout details stay on this phone.',
  },
  reset: {
    Form: PasswordResetForm,
    title: 'Reset password',
    message: 'We’ll email you a link to choose a new password.',
  },
};

export function SignInScreen({ navigation, route }) {
  const { firebase } = useDependencies();
  const isMember = useUserId() !== null;
  const [mode, setMode] = useState(route.params?.mode === 'signUp' ? 'signUp' : 'signIn');
  const [email, setEmail] = useState('');
  const { Form, title, message } = MODES[mode];

  function handleChangeMode(nextMode, typedEmail) {
    setEmail(typedEmail);
    setMode(nextMode);
  }

  useEffect(() => {
    if (isMember) navigation.goBack();
  }, [isMember, navigation]);

  return (
    <Screen title={title}>
      {firebase ? (
        <>
          <Column alignItems="center" gap="$sm" marginBottom="$sm">
            <LogoMark size={64} />
            <Text color="$textSecondary" textAlign="center">
              {message}
            </Text>
          </Column>
          <Form email={email} onChangeMode={handleChangeMode} />
        </>
      ) : (
        <CommunityUnavailable />
      )}
    </Screen>
  );
}
