import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { planService } from '../../services/plan/planService';
import { useUpdateProfile } from './useProfile';

/** A mutation that takes a level, and applies it to the plan's remaining workouts and the profile. */
export function useChangeLevel() {
  const queryClient = useQueryClient();
  const updateProfile = useUpdateProfile();
  return useMutation({
    mutationFn: async (level) => {
      const plan = await planService.readPlan();
      if (plan && plan.level !== level) {
        const { baselineMaxReps } = plan;
        queryClient.setQueryData(
          queryKeys.plan,
          await planService.setBaseline({ baselineMaxReps, level }),
        );
      }
      await updateProfile.mutateAsync({ level });
    },
  });
}
