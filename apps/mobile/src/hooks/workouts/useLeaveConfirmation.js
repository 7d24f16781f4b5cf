import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useConfirm } from '../../contexts/ConfirmContext';
import { hasResult } from '../../domain/workouts/workoutRun';

const LEAVE_PROMPT = {
  title: 'Leave without saving?',
  message: 'This workout will wait on Home until you save or discard it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** Asks before any kind of back navigation leaves an unsaved draft. `onLeaveAttempt` runs first. */
export function useLeaveConfirmation({ isEnabled = true, onLeaveAttempt } = {}) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();

  usePreventRemove(isEnabled, async ({ data }) => {
    onLeaveAttempt?.();
    // Read from the cache, because a save navigates before the screen has rendered again.
    const isUnsaved = hasResult(queryClient.getQueryData(queryKeys.draft));
    if (!isUnsaved || (await requestConfirmation(LEAVE_PROMPT))) navigation.dispatch(data.action);
  });
}
