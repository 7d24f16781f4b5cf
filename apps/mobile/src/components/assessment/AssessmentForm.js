import { useState } from 'react';

import { suggestLevel } from '../../domain/plan/assessment';
import { EMPTY_NORM_GROUP } from '../../domain/plan/norms';
import { useCompleteAssessment } from '../../hooks/plan/useAssessment';
import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { Button, Screen } from '../ui';
import { LevelQuestion } from './LevelQuestion';
import { NormComparison } from './NormComparison';
import { TestResultCard } from './TestResultCard';

/** The questions after the test `session`. `plan` and `assessment` are null the first time. */
export function AssessmentForm({ title, session, plan, assessment, onSaved }) {
  const completeAssessment = useCompleteAssessment();
  // Fixed on mount: creating the first plan must not relabel the buttons while the screen closes.
  const [isRetake] = useState(plan !== null);
  const [level, setLevel] = useState(plan?.level ?? suggestLevel(session.totalReps));
  const [normGroup, setNormGroup] = useState(assessment ?? EMPTY_NORM_GROUP);

  const saveAnswers = ({ keepsPlan }) =>
    completeAssessment.mutate({ session, level, normGroup, keepsPlan }, { onSuccess: onSaved });

  const footer = (
    <>
      <SaveErrorNotice mutation={completeAssessment} />
      <Button
        label={isRetake ? 'Update my plan' : 'Create my plan'}
        isLoading={completeAssessment.isPending}
        onPress={() => saveAnswers({ keepsPlan: false })}
      />
      {isRetake && (
        <Button
          label="Keep my current plan"
          variant="plain"
          isCompact
          disabled={completeAssessment.isPending}
          onPress={() => saveAnswers({ keepsPlan: true })}
        />
      )}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <TestResultCard session={session} />
      <LevelQuestion value={level} onChange={setLevel} />
      <NormComparison maxReps={session.totalReps} normGroup={normGroup} onChange={setNormGroup} />
    </Screen>
  );
}
