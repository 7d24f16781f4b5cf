import { planService } from '../plan/planService';
import { profileService } from '../profile/profileService';
import { settingsService } from '../profile/settingsService';
import { sessionService } from '../sessions/sessionService';
import { customWorkoutService } from '../workouts/customWorkoutService';

/** Reads the records that a backup covers, and no others. `sessions` are summaries. */
export async function readLocalData() {
  const [profile, settings, plan, assessment, customWorkouts, sessions] = await Promise.all([
    profileService.readProfile(),
    settingsService.readSettings(),
    planService.readPlan(),
    planService.readAssessment(),
    customWorkoutService.listWorkouts(),
    sessionService.listSummaries(),
  ]);
  return { profile, settings, plan, assessment, customWorkouts, sessions };
}
