import { useMemo } from 'react';

import { getCurrentStreak } from '../../domain/progress/streak';
import { useToday } from '../app/useToday';
import { useSessionSummaries } from './useSessions';

/** The streak in days, or undefined until the sessions are read. */
export function useCurrentStreak() {
  const { data: summaries } = useSessionSummaries();
  const today = useToday();
  return useMemo(() => summaries && getCurrentStreak(summaries, today), [summaries, today]);
}
