import { useOpenAssessment } from '../../hooks/plan/useOpenAssessment';
import { MinuteDial } from '../assessment/MinuteDial';
import { describeMissingPlan } from '../plan/describeMissingPlan';
import { Button } from '../ui';
import { HomeCard } from './HomeCard';
import { IdlePulse } from './IdlePulse';

/** Replaces today's workout until there is a plan. */
export function AssessmentCard({ pendingTest }) {
  const openAssessment = useOpenAssessment(pendingTest);
  const { title, message, actionLabel } = describeMissingPlan(pendingTest);
  return (
    <HomeCard
      overline="Assessment"
      title={title}
      message={message}
      renderArt={(height) => <MinuteDial size={height} />}
      isArtOptional
      action={
        <IdlePulse>
          <Button label={actionLabel} isCompact onPress={openAssessment} />
        </IdlePulse>
      }
    />
  );
}
