import { CountryList } from '../../components/profile/CountryList';
import { Button, Heading, QueryBoundary, Screen } from '../../components/ui';
import { useProfile, useUpdateProfile } from '../../hooks/profile/useProfile';
import { useUpdateSettings } from '../../hooks/profile/useSettings';

export function OnboardingScreen() {
  const profileQuery = useProfile();
  const updateProfile = useUpdateProfile();
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      scrolls={false}
      footer={
        <Button label="Continue" onPress={() => updateSettings.mutate({ hasOnboarded: true })} />
      }
    >
      <Heading level={1} variant="title">
        Where do you train?
      </Heading>
      <QueryBoundary queries={[profileQuery]} errorMessage="Your profile couldn’t be read.">
        {(profile) => (
          <CountryList
            value={profile.country}
            onChange={(country) => updateProfile.mutate({ country })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
