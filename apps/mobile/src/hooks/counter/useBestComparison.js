import { useEffect, useMemo } from 'react';

import { findBestMaxTest } from '../../domain/progress/personalBests';
import { countRepsUntil, listCountedRepTimes } from '../../domain/sessions/pace';
import { useSession, useSessionSummaries } from '../sessions/useSessions';

/**
 * Compares a max test with the personal best at the same second. Returns `{ lead, bestReps, isNewBest }`,
 * or null when there is no best to compare with.
 */
export function useBestComparison({ isEnabled, view, speakCue }) {
  const { data: summaries } = useSessionSummaries();
  const bestId = useMemo(
    () => (isEnabled && summaries ? findBestMaxTest(summaries)?.id : undefined),
    [isEnabled, summaries],
  );
  const { data: bestSession } = useSession(bestId);
  const bestRepTimes = useMemo(() => listCountedRepTimes(bestSession?.reps ?? []), [bestSession]);

  const bestReps = bestRepTimes.length;
  // A paused test sets no record.
  const isNewBest = bestReps > 0 && view.totalReps > bestReps && !view.wasPaused;

  useEffect(() => {
    if (isNewBest) speakCue({ kind: 'announcement', text: 'New best!' });
  }, [isNewBest, speakCue]);

  if (bestReps === 0) return null;
  const lead = view.totalReps - countRepsUntil(bestRepTimes, view.elapsedSec * 1000);
  return { lead, bestReps, isNewBest };
}
