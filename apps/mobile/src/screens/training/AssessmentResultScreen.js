import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { LevelQuestion } from '../../components/assessment/LevelQuestion';
import { NormComparison } from '../../components/assessment/NormComparison';
import { TestResultCard } from '../../components/assessment/TestResultCard';
import { Button, EmptyState, ErrorText, QueryBoundary, Screen } from '../../components/ui';
import { suggestLevel } from '../../domain/plan/assessment';
import { EMPTY_NORM_GROUP } from '../../domain/plan/norms';
import { useAssessment, useCompleteAssessment } from '../../hooks/plan/useAssessment';
import { usePlan } from '../../hooks/plan/usePlan';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

export function AssessmentResultScreen({ navigation, route }) {
  const summariesQuery = useSessionSummaries();
  const planQuery = usePlan();
  const assessmentQuery = useAssessment();
  const completeAssessment = useCompleteAssessment();
  const [chosenLevel, setChosenLevel] = useState(null);
  const [chosenNormGroup, setChosenNormGroup] = useState(null);

  const queries = [summariesQuery, planQuery, assessmentQuery];
  const session = summariesQuery.data?.find(
    ({ id, type }) => id === route.params.sessionId && type === 'assessment',
  );
  const canSubmit = Boolean(session) && queries.every(({ isSuccess }) => isSuccess);
  // The first answer creates a plan, which must not relabel the buttons while the screen closes.
  const isRetake = completeAssessment.variables?.isRetake ?? Boolean(planQuery.data);
  const level =
    chosenLevel ?? planQuery.data?.level ?? (session && suggestLevel(session.totalReps));
  const normGroup = chosenNormGroup ?? assessmentQuery.data ?? EMPTY_NORM_GROUP;

  function submitAnswers({ keepsPlan }) {
    completeAssessment.mutate(
      { session, level, normGroup, keepsPlan, isRetake },
      { onSuccess: () => navigation.popTo('Tabs', { screen: 'Home' }) },
    );
  }

  const footer = canSubmit && (
    <>
      {completeAssessment.isError && (
        <ErrorText>Your answers couldn’t be saved. Free some storage and try again.</ErrorText>
      )}
      <Button
        label={isRetake ? 'Update my plan' : 'Create my plan'}
        isLoading={completeAssessment.isPending}
        onPress={() => submitAnswers({ keepsPlan: false })}
      />
      {isRetake && (
        <Button
          label="Keep my current plan"
          variant="plain"
          isCompact
          disabled={completeAssessment.isPending}
          onPress={() => submitAnswers({ keepsPlan: true })}
        />
      )}
    </>
  );

  return (
    <Screen title="Your result" footer={footer}>
      <QueryBoundary queries={queries} errorMessage="Your test couldn’t be read.">
        {() =>
          session ? (
            <>
              <TestResultCard session={session} />
              <LevelQuestion value={level} onChange={setChosenLevel} />
              <NormComparison
                maxReps={session.totalReps}
                normGroup={normGroup}
                onChange={setChosenNormGroup}
              />
            </>
          ) : (
            <EmptyState icon={SearchX} title="Test not found" message="It may have been deleted.">
              <Button
                label="Take the assessment"
                onPress={() => navigation.replace('Assessment')}
              />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
