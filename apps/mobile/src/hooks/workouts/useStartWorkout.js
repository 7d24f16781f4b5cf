import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useToast } from '../../contexts/ToastContext';
import { createRun } from '../../domain/workouts/workoutEngine';
import { hasResult } from '../../domain/workouts/workoutRun';
import { useDiscardWorkout } from './useDiscardWorkout';
import { draftQuery } from './useDraft';

const REPLACE_PROMPT = {
  title: 'An unsaved workout is waiting on Home',
  confirmLabel: 'Discard and start',
};

/** Returns `startWorkout(workout)`, which opens the Counter. It asks before it replaces a draft. */
export function useStartWorkout() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const discardWorkout = useDiscardWorkout();

  return async function startWorkout(workout) {
    let draft;
    try {
      draft = await queryClient.ensureQueryData(draftQuery);
    } catch {
      showToast('An unsaved workout can’t be read. Set it aside on Home first.');
      return;
    }
    if (hasResult(draft) && !(await discardWorkout(draft, REPLACE_PROMPT))) return;
    const run = createRun({ id: randomUUID(), startedAt: Date.now(), workout });
    queryClient.setQueryData(draftQuery.queryKey, run);
    navigation.navigate('Counter');
  };
}
