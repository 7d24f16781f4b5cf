import SearchX from 'lucide-react-native/icons/search-x';

import { AssessmentForm } from '../../components/assessment/AssessmentForm';
import { Button, EmptyState, QueryBoundary, Screen } from '../../components/ui';
import { useAssessment } from '../../hooks/plan/useAssessment';
import { usePlan } from '../../hooks/plan/usePlan';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

const TITLE = 'Your result';

export function AssessmentResultScreen({ navigation, route }) {
  const queries = [useSessionSummaries(), usePlan(), useAssessment()];

  const [summaries, plan, assessment] = queries.map(({ data }) => data);
  const isLoaded = queries.every(({ data }) => data !== undefined);
  const session = summaries?.find(
    ({ id, type }) => id === route.params.sessionId && type === 'assessment',
  );

  if (isLoaded && session) {
    return (
      <AssessmentForm
        title={TITLE}
        session={session}
        plan={plan}
        assessment={assessment}
        onSaved={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryBoundary queries={queries} errorMessage="Your test couldn’t be read.">
        {() => (
          <EmptyState icon={SearchX} title="Test not found" message="It may have been deleted.">
            <Button label="Take the assessment" onPress={() => navigation.replace('Assessment')} />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
