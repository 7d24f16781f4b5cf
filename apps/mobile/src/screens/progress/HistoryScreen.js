import { useMemo } from 'react';
import { z } from 'zod';

import { SessionList } from '../../components/history/SessionList';
import { QueryBoundary, Screen } from '../../components/ui';
import { formatPeriod } from '../../domain/progress/periodLabels';
import { getPeriod } from '../../domain/progress/periods';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

const periodParamsSchema = z.object({ unit: z.enum(['week', 'month', 'year']), day: z.iso.date() });

/** Lists every workout, or with valid `unit` and `day` params those of one period. */
export function HistoryScreen({ route }) {
  const summariesQuery = useSessionSummaries();
  const period = useMemo(() => {
    const { data: params } = periodParamsSchema.safeParse(route.params);
    return params && getPeriod(params.unit, params.day);
  }, [route.params]);
  return (
    <Screen title={period ? formatPeriod(period) : 'History'} scrolls={false}>
      <QueryBoundary queries={[summariesQuery]} errorMessage="Your workouts couldn’t be read.">
        {(summaries) => <SessionList summaries={summaries} period={period} />}
      </QueryBoundary>
    </Screen>
  );
}
