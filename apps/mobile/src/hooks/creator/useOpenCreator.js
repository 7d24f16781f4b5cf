import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../contexts/ToastContext';
import { MAX_CUSTOM_WORKOUTS } from '../../domain/workouts/customWorkout';
import { usePremium } from '../premium/usePremium';
import { useCustomWorkouts } from './useCustomWorkouts';

/**
 * Returns `openCreator({ editId, copyId })`, which edits or duplicates a saved workout, or with
 * neither id starts a new one. Without premium it opens the Paywall.
 */
export function useOpenCreator() {
  const navigation = useNavigation();
  const showToast = useToast();
  const { canUse, openPaywall } = usePremium();
  const { data: workouts = [] } = useCustomWorkouts();

  return function openCreator(params = {}) {
    if (!canUse('creator')) {
      openPaywall('creator');
    } else if (!params.editId && workouts.length >= MAX_CUSTOM_WORKOUTS) {
      showToast(`You can keep ${MAX_CUSTOM_WORKOUTS} workouts. Delete one to make room.`);
    } else {
      navigation.navigate('WorkoutCreator', params);
    }
  };
}
