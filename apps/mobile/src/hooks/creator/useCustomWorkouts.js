import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { customWorkoutService } from '../../services/workouts/customWorkoutService';
import { useRecordMutation } from '../app/useRecordMutation';

const customWorkoutsQuery = {
  queryKey: queryKeys.customWorkouts,
  queryFn: () => customWorkoutService.listWorkouts(),
};

export const useCustomWorkouts = () => useQuery(customWorkoutsQuery);

/** The data is null when no workout has `workoutId`. */
export function useCustomWorkout(workoutId) {
  return useQuery({
    ...customWorkoutsQuery,
    select: (workouts) => workouts.find(({ id }) => id === workoutId) ?? null,
  });
}

/** A mutation that takes `{ name, blocks }`. Without `workoutId` it saves a new workout. */
export function useSaveCustomWorkout(workoutId) {
  // Made once, so that a double tap on Save stores one workout.
  const [newWorkoutId] = useState(randomUUID);
  return useRecordMutation(queryKeys.customWorkouts, (content) =>
    customWorkoutService.saveWorkout({ ...content, id: workoutId ?? newWorkoutId }),
  );
}

export function useDeleteCustomWorkout() {
  return useRecordMutation(queryKeys.customWorkouts, (workoutId) =>
    customWorkoutService.deleteWorkout(workoutId),
  );
}
