import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { customWorkoutSchema } from '../../domain/workouts/customWorkout';
import { recordStore } from '../storage/recordStore';

const CUSTOM_WORKOUTS_KEY = 'customWorkouts';

const customWorkoutsSchema = z.array(customWorkoutSchema);

function updateWorkouts(getNextWorkouts) {
  return recordStore.update(CUSTOM_WORKOUTS_KEY, customWorkoutsSchema, (workouts) =>
    getNextWorkouts(workouts ?? []),
  );
}

/** Every method resolves with all the custom workouts, the last saved first. */
class CustomWorkoutService {
  async listWorkouts() {
    return (await recordStore.read(CUSTOM_WORKOUTS_KEY, customWorkoutsSchema)) ?? [];
  }

  /** Adds the workout, or replaces the one with its `id`. */
  saveWorkout({ id, name, blocks }) {
    const savedWorkout = { id, name, blocks, updatedAt: Date.now() };
    return updateWorkouts((workouts) => unionBy([savedWorkout], workouts, 'id'));
  }

  /** Adds `importedWorkouts`. Of two workouts with one `id`, the later `updatedAt` is kept. */
  mergeWorkouts(importedWorkouts) {
    return updateWorkouts((workouts) =>
      uniqBy(orderBy([...workouts, ...importedWorkouts], 'updatedAt', 'desc'), 'id'),
    );
  }

  deleteWorkout(workoutId) {
    return updateWorkouts((workouts) => workouts.filter(({ id }) => id !== workoutId));
  }
}

export const customWorkoutService = new CustomWorkoutService();
