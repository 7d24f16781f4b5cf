import { useAssessment } from '../../hooks/plan/useAssessment';
import { usePlan } from '../../hooks/plan/usePlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSettings } from '../../hooks/profile/useSettings';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';
import { useDraft } from '../../hooks/workouts/useDraft';

/** Starts every read that Home waits for, so that they run while the fonts load. */
export function HomePrefetch() {
  useSettings();
  useProfile();
  usePlan();
  useAssessment();
  useDraft();
  useSessionSummaries();
  return null;
}
