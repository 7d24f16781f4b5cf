import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { planService } from '../../services/plan/planService';

/** A mutation that takes a saved session. It is idempotent, and ignores sessions outside the plan. */
export function useApplySessionToPlan() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (session) => planService.applySession(session),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.plan }),
  });
}
