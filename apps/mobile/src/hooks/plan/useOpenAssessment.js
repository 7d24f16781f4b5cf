import { useNavigation } from '@react-navigation/native';

/** Returns `openAssessment()`, which opens the level question of `pendingTest`, or else a new test. */
export function useOpenAssessment(pendingTest) {
  const navigation = useNavigation();
  return () =>
    pendingTest
      ? navigation.navigate('AssessmentResult', { sessionId: pendingTest.id })
      : navigation.navigate('Assessment');
}
