import { useOpenAssessment } from '../../hooks/plan/useOpenAssessment';
import { formatCount } from '../../utils/format';
import { Button, Notice } from '../ui';

export function PendingRetakeNotice({ pendingTest }) {
  const openAssessment = useOpenAssessment(pendingTest);
  return (
    <Notice
      message={`Your new test of ${formatCount(pendingTest.totalReps, 'rep')} isn’t in your plan yet.`}
      action={<Button label="Review" variant="secondary" isCompact onPress={openAssessment} />}
    />
  );
}
