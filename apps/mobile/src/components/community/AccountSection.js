import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { colors } from '../../config/theme';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAccount } from '../../hooks/community/useAccount';
import { useSignOut } from '../../hooks/community/useAuth';
import { Card, ListRow, QueryBoundary, Section } from '../ui';
import { DeleteAccountDialog } from './account/DeleteAccountDialog';

function GuestRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={LogIn}
      title="Sign in"
      subtitle="For leaderboards and groups"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}

function MemberRows({ email, onDelete }) {
  const requestConfirmation = useConfirm();
  const signOut = useSignOut();

  async function handleSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your workouts stay on this phone, and your results stay on the leaderboards.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" subtitle={email} onPress={handleSignOut} />
      <ListRow icon={UserX} title="Delete account" color={colors.error} onPress={onDelete} />
    </>
  );
}

export function AccountSection() {
  const { firebase } = useDependencies();
  const accountQuery = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);

  const renderRows = ({ user }) =>
    user ? <MemberRows email={user.email} onDelete={() => setIsDeleting(true)} /> : <GuestRow />;

  return (
    <Section title="Account">
      <Card variant="list">
        {firebase ? (
          <QueryBoundary
            queries={[accountQuery]}
            errorMessage="Your account couldn’t be read."
            loading={null}
          >
            {renderRows}
          </QueryBoundary>
        ) : (
          <ListRow icon={CloudOff} title="Guest" subtitle="This build has no community." />
        )}
      </Card>
      <DeleteAccountDialog isVisible={isDeleting} onClose={() => setIsDeleting(false)} />
    </Section>
  );
}
