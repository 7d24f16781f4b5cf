import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import { useDeferredValue } from 'react';

import { TabScreen } from '../../components/app/TabScreen';
import { EmptyHistoryState } from '../../components/history/EmptyHistoryState';
import { PeriodOverview } from '../../components/progress/PeriodOverview';
import { PersonalBests } from '../../components/progress/PersonalBests';
import { Button, Entrance, QueryBoundary } from '../../components/ui';
import { spacing } from '../../config/theme';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

const CONTENT_STYLE = { gap: spacing.md };

function ProgressContent({ summaries }) {
  // Sessions change only while another screen covers this one, and that screen renders first.
  const overviewSummaries = useDeferredValue(summaries);
  // The bests start off screen, so the first chart does not wait for them.
  const bestsSummaries = useDeferredValue(summaries, null);
  return (
    <Entrance style={CONTENT_STYLE}>
      <PeriodOverview summaries={overviewSummaries} />
      {bestsSummaries && <PersonalBests summaries={bestsSummaries} />}
    </Entrance>
  );
}

export function ProgressScreen({ navigation }) {
  const summariesQuery = useSessionSummaries();
  const historyButton = summariesQuery.data?.length > 0 && (
    <Button
      label="History"
      icon={List}
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <TabScreen title="Progress" titleAction={historyButton}>
      <QueryBoundary queries={[summariesQuery]} errorMessage="Your workouts couldn’t be read.">
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyHistoryState
              icon={ChartLine}
              message="Save your first workout to see charts, streaks and personal bests."
            />
          ) : (
            <ProgressContent summaries={summaries} />
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
