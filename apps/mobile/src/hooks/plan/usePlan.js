import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { planService } from '../../services/plan/planService';
import { useRecordMutation } from '../app/useRecordMutation';

/** The data is null before the first assessment. */
export const usePlan = () =>
  useQuery({ queryKey: queryKeys.plan, queryFn: () => planService.readPlan() });

export const useSkipPlannedSession = () =>
  useRecordMutation(queryKeys.plan, (plannedSessionId) =>
    planService.skipSession(plannedSessionId),
  );
