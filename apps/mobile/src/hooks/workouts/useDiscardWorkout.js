import { queryKeys } from '../../config/queryKeys';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useToast } from '../../contexts/ToastContext';
import { getWorkoutName } from '../../domain/workouts/workout';
import { getTotalReps } from '../../domain/workouts/workoutRun';
import { draftService } from '../../services/workouts/draftService';
import { formatCount } from '../../utils/format';
import { useRecordMutation } from '../app/useRecordMutation';
import { useDeleteSessionMedia } from '../journal/useSessionMedia';
import { useDeleteSession, useSessionSummaries } from '../sessions/useSessions';

const describeDiscard = (run) =>
  `${getWorkoutName(run.workout)}, ${formatCount(getTotalReps(run), 'rep')}. Discarding it also deletes its photos and clips.`;

/**
 * Returns `discardWorkout(run, prompt)`, which asks first and resolves with whether the draft is gone.
 * `prompt` overrides the wording of the question.
 */
export function useDiscardWorkout() {
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { data: summaries } = useSessionSummaries();
  const deleteSession = useDeleteSession();
  const deleteSessionMedia = useDeleteSessionMedia();

  const deleteDraft = useRecordMutation(queryKeys.draft, async (run) => {
    // A save that failed part-way may have stored the session.
    const storedSummary = summaries?.find(({ id }) => id === run.id);
    if (storedSummary) await deleteSession.mutateAsync(storedSummary);
    await deleteSessionMedia.mutateAsync(run.id);
    await draftService.clearDraft();
    return null;
  });

  return async function discardWorkout(run, prompt) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this workout?',
      message: describeDiscard(run),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      isDestructive: true,
      ...prompt,
    });
    if (!isConfirmed) return false;
    try {
      await deleteDraft.mutateAsync(run);
      return true;
    } catch {
      showToast('The workout couldn’t be discarded. Try again.');
      return false;
    }
  };
}
