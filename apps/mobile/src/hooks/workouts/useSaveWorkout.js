import { useNavigation } from '@react-navigation/native';

import { queryKeys } from '../../config/queryKeys';
import { useToast } from '../../contexts/ToastContext';
import { draftService } from '../../services/workouts/draftService';
import { useRecordMutation } from '../app/useRecordMutation';
import { useApplySessionToPlan } from '../plan/useApplySessionToPlan';
import { useAddSession } from '../sessions/useSessions';

const SAVE_ERROR_MESSAGE =
  'Your workout couldn’t be saved, but it’s still here. Free some storage and try again.';

/** `saveWorkout(session)` stores the draft's session and opens the next screen. A retry is safe. */
export function useSaveWorkout() {
  const navigation = useNavigation();
  const showToast = useToast();
  const addSession = useAddSession();
  const applySessionToPlan = useApplySessionToPlan();

  const mutation = useRecordMutation(queryKeys.draft, async (session) => {
    await addSession.mutateAsync(session);
    await applySessionToPlan.mutateAsync(session);
    await draftService.clearDraft();
    return null;
  });

  function handleSaved(_draft, session) {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    if (session.type === 'assessment') {
      navigation.navigate('AssessmentResult', { sessionId: session.id });
    } else {
      showToast('Workout saved');
    }
  }

  return {
    saveWorkout: (session) => mutation.mutate(session, { onSuccess: handleSaved }),
    isSaving: mutation.isPending,
    errorMessage: mutation.isError ? SAVE_ERROR_MESSAGE : null,
  };
}
