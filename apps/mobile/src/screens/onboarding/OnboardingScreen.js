import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CameraStep } from '../../components/onboarding/CameraStep';
import { CountryStep } from '../../components/onboarding/CountryStep';
import { SafetyStep } from '../../components/onboarding/SafetyStep';
import { WelcomeStep } from '../../components/onboarding/WelcomeStep';
import { useBlockSecondTap } from '../../contexts/DoubleTapContext';
import { useAndroidBackButton } from '../../hooks/app/useAndroidBackButton';
import { usePlan } from '../../hooks/plan/usePlan';
import { useUpdateSettings } from '../../hooks/profile/useSettings';

const STEP_NAMES = ['welcome', 'camera', 'country', 'safety'];
// The welcome asks nothing, so it is not counted.
const QUESTION_COUNT = STEP_NAMES.length - 1;

export function OnboardingScreen() {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { data: restoredPlan } = usePlan();
  const blockSecondTap = useBlockSecondTap();
  const [stepIndex, setStepIndex] = useState(0);

  function showStep(index) {
    blockSecondTap();
    setStepIndex(index);
  }

  const handleNext = () => showStep(stepIndex + 1);
  const handleBack = () => showStep(stepIndex - 1);

  function handleOnboarded() {
    if (!restoredPlan) navigation.navigate('Assessment');
  }

  function handleFinish() {
    updateSettings.mutate({ hasOnboarded: true }, { onSuccess: handleOnboarded });
  }

  useAndroidBackButton(stepIndex > 0 ? handleBack : null);

  const step = { number: stepIndex, count: QUESTION_COUNT, onBack: handleBack };
  switch (STEP_NAMES[stepIndex]) {
    case 'welcome':
      return <WelcomeStep onNext={handleNext} />;
    case 'camera':
      return <CameraStep step={step} onNext={handleNext} />;
    case 'country':
      return <CountryStep step={step} onNext={handleNext} />;
    default:
      return <SafetyStep step={step} saveMutation={updateSettings} onNext={handleFinish} />;
  }
}
