import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useAccount } from '../../hooks/community/useAccount';
import { EmptyState, QueryBoundary } from '../ui';
import { SignInPrompt } from './account/SignInPrompt';

export const CommunityUnavailable = () => (
  <EmptyState
    icon={CloudOff}
    title="This build has no community"
    message="It isn’t connected to a server. Your workouts, plan and progress work as usual."
  />
);

/** Shows `children` to a member, and asks a guest to sign in. */
export function MemberGate({ children, ...promptProps }) {
  const { firebase } = useDependencies();
  const accountQuery = useAccount();
  if (!firebase) return <CommunityUnavailable />;
  return (
    <QueryBoundary queries={[accountQuery]} errorMessage="Your account couldn’t be read.">
      {({ user }) => (user ? children : <SignInPrompt {...promptProps} />)}
    </QueryBoundary>
  );
}
