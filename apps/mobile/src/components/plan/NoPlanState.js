import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useOpenAssessment } from '../../hooks/plan/useOpenAssessment';
import { Button, EmptyState } from '../ui';
import { describeMissingPlan } from './describeMissingPlan';

export function NoPlanState({ pendingTest }) {
  const openAssessment = useOpenAssessment(pendingTest);
  const { title, message, actionLabel } = describeMissingPlan(pendingTest);
  return (
    <EmptyState icon={CalendarDays} title={title} message={message}>
      <Button label={actionLabel} onPress={openAssessment} />
    </EmptyState>
  );
}
