import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { BackupSection } from '../../components/backup/BackupSection';
import { AccountSection } from '../../components/community/AccountSection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { CountryTile, LevelTile } from '../../components/profile/ProfileTiles';
import { PremiumSection } from '../../components/settings/PremiumSection';
import { RouteSection } from '../../components/settings/RouteSection';
import { TrainingSection } from '../../components/settings/TrainingSection';
import { Column, Logo, QueryBoundary, Screen, StatGrid, Text } from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSettings } from '../../hooks/profile/useSettings';

const LEGAL_ROUTES = [
  { name: 'Privacy', title: 'Privacy policy', icon: ShieldCheck },
  { name: 'Terms', title: 'Terms of use', icon: FileText },
  { name: 'Licenses', title: 'Licences', icon: Scale },
];

export function SettingsScreen({ navigation }) {
  const { extraRoutes } = useDependencies();
  const profileQuery = useProfile();
  const settingsQuery = useSettings();

  return (
    <Screen title="Settings">
      <QueryBoundary
        queries={[profileQuery, settingsQuery]}
        errorMessage="Your profile couldn’t be read."
      >
        {(profile, settings) => (
          <>
            <Column gap="$md">
              <ProfileCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
              <StatGrid>
                <CountryTile country={profile.country} />
                <LevelTile level={profile.level} />
              </StatGrid>
            </Column>
            <TrainingSection settings={settings} />
          </>
        )}
      </QueryBoundary>
      <PremiumSection />
      <AccountSection />
      <BackupSection />
      <RouteSection title="Tools" routes={extraRoutes} />
      <RouteSection title="About" routes={LEGAL_ROUTES} />
      <Column alignItems="center" gap="$xs" paddingTop="$lg">
        <Logo />
        <Text variant="caption">Version {Constants.expoConfig.version}</Text>
      </Column>
    </Screen>
  );
}
