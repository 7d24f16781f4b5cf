import { useMemo } from 'react';

import { getNextWorkout } from '../../domain/plan/plan';
import { usePlan } from '../plan/usePlan';
import { useSessionSummaries } from '../sessions/useSessions';

/** What a widget snapshot is made from, or null until it is read. An unreadable plan is left out. */
export function useWidgetData() {
  const { data: summaries } = useSessionSummaries();
  const { data: plan, isPending: isPlanPending } = usePlan();
  return useMemo(() => {
    if (!summaries || isPlanPending) return null;
    return { summaries, nextWorkout: plan ? getNextWorkout(plan) : null };
  }, [summaries, plan, isPlanPending]);
}
