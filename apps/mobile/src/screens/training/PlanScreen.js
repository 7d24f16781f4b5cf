import { NoPlanState } from '../../components/plan/NoPlanState';
import { PlanActions } from '../../components/plan/PlanActions';
import { PlanOverview } from '../../components/plan/PlanOverview';
import { QueryBoundary, Screen } from '../../components/ui';
import { findPendingAssessment } from '../../domain/plan/assessment';
import { useAssessment } from '../../hooks/plan/useAssessment';
import { usePlan } from '../../hooks/plan/usePlan';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

export function PlanScreen() {
  const planQuery = usePlan();
  const assessmentQuery = useAssessment();
  const summariesQuery = useSessionSummaries();
  return (
    <Screen title="Your plan" footer={planQuery.data && <PlanActions plan={planQuery.data} />}>
      <QueryBoundary
        queries={[planQuery, assessmentQuery, summariesQuery]}
        errorMessage="Your plan couldn’t be read."
      >
        {(plan, assessment, summaries) =>
          plan ? (
            <PlanOverview plan={plan} assessment={assessment} />
          ) : (
            <NoPlanState pendingTest={findPendingAssessment({ summaries, plan, assessment })} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
