import { ProfileEditor } from '../../components/profile/ProfileEditor';
import { QueryBoundary, Screen } from '../../components/ui';
import { useProfile } from '../../hooks/profile/useProfile';

const TITLE = 'Edit profile';

export function EditProfileScreen() {
  const profileQuery = useProfile();
  if (profileQuery.data) return <ProfileEditor title={TITLE} profile={profileQuery.data} />;
  return (
    <Screen title={TITLE}>
      <QueryBoundary queries={[profileQuery]} errorMessage="Your profile couldn’t be read." />
    </Screen>
  );
}
