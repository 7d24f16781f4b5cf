import { LoadingState, QueryBoundary, Screen } from '../components/ui';
import { useSettings } from '../hooks/profile/useSettings';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { TabNavigator } from './TabNavigator';

/** The stack's first route. Onboarding shares it with the tabs, so that a link opens above either. */
export function OnboardingGate() {
  const settingsQuery = useSettings();
  return (
    <QueryBoundary
      queries={[settingsQuery]}
      errorMessage="Your settings couldn’t be read."
      loading={
        <Screen>
          <LoadingState />
        </Screen>
      }
    >
      {({ hasOnboarded }) => (hasOnboarded ? <TabNavigator /> : <OnboardingScreen />)}
    </QueryBoundary>
  );
}
