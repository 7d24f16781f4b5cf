import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';

import { useConfirm } from '../../contexts/ConfirmContext';
import { getNextWorkout } from '../../domain/plan/plan';
import { getWorkoutName, isMaxTest } from '../../domain/workouts/workout';
import { useSkipPlannedSession } from '../../hooks/plan/usePlan';
import { usePlanAccess } from '../../hooks/plan/usePlanAccess';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { Button, Row } from '../ui';

const FILL_STYLE = { flex: 1 };

export function PlanActions({ plan }) {
  const requestConfirmation = useConfirm();
  const startWorkout = useStartWorkout();
  const skipSession = useSkipPlannedSession();
  const { canStart, isLocked, openPaywall } = usePlanAccess(plan);

  const workout = getNextWorkout(plan);

  async function handleSkip() {
    const isConfirmed = await requestConfirmation({
      title: `Skip day ${plan.day}?`,
      message: isMaxTest(workout)
        ? `This ends week ${plan.week} without a test, so your baseline stays the same.`
        : `The plan moves past ${getWorkoutName(workout)}, and your targets stay the same.`,
      confirmLabel: 'Skip workout',
    });
    if (isConfirmed) skipSession.mutate(plan.nextSessionId);
  }

  if (isLocked)
    return <Button label={`Unlock week ${plan.week}`} icon={Lock} onPress={openPaywall} />;
  return (
    <>
      <SaveErrorNotice mutation={skipSession} />
      <Row gap="$sm" alignItems="stretch">
        <Button
          label="Skip"
          variant="secondary"
          disabled={!canStart || skipSession.isPending}
          onPress={handleSkip}
        />
        <Button
          label={`Start day ${plan.day}`}
          icon={Play}
          style={FILL_STYLE}
          isLoading={!canStart}
          onPress={() => startWorkout(workout)}
        />
      </Row>
    </>
  );
}
