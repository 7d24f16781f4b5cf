import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { planService } from '../../services/plan/planService';
import { profileService } from '../../services/profile/profileService';

/** The data is null before the first assessment. */
export const useAssessment = () =>
  useQuery({ queryKey: queryKeys.assessment, queryFn: () => planService.readAssessment() });

/** Takes `{ session, level, normGroup, keepsPlan }`. With `keepsPlan`, only `normGroup` is stored. */
export function useCompleteAssessment() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ session, level, normGroup: { ageGroup, sex }, keepsPlan }) {
      if (!keepsPlan) {
        await profileService.updateProfile({ level });
        await planService.setBaseline({ baselineMaxReps: session.totalReps, level });
      }
      // Written last: until then the assessment is pending, and Home leads back to it.
      await planService.writeAssessment({ testStartedAt: session.startedAt, ageGroup, sex });
    },
    onSettled: () =>
      Promise.all(
        [queryKeys.profile, queryKeys.plan, queryKeys.assessment].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
