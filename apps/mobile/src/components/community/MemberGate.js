import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useAccount } from '../../hooks/community/useAccount';
import { Button, EmptyState, QueryBoundary } from '../ui';

export const CommunityUnavailable = () => (
  <EmptyState
    icon={CloudOff}
    title="This build has no community"
    message="It isn’t connected to a server. Your workouts, plan and progress work as usual."
  />
);

function SignInPrompt({ title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={Trophy} title={title} message={message}>
      <Button
        label="Create account"
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
      />
      <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}

/** Shows `children` to a member, and asks a guest to sign in. */
export function MemberGate({
  title = 'Train with friends',
  message = 'Climb the world leaderboard, start a private group and cheer each other on.',
  children,
}) {
  const { firebase } = useDependencies();
  const accountQuery = useAccount();
  if (!firebase) return <CommunityUnavailable />;
  return (
    <QueryBoundary queries={[accountQuery]} errorMessage="Your account couldn’t be read.">
      {({ user }) => (user ? children : <SignInPrompt title={title} message={message} />)}
    </QueryBoundary>
  );
}
