import Play from 'lucide-react-native/icons/play';

import { TabScreen } from '../../components/app/TabScreen';
import { AssessmentCard } from '../../components/home/AssessmentCard';
import { CardCarousel } from '../../components/home/CardCarousel';
import { formatGreeting } from '../../components/home/formatGreeting';
import { IdlePulse } from '../../components/home/IdlePulse';
import { LastWorkoutSection } from '../../components/home/LastWorkoutSection';
import { PendingRetakeNotice } from '../../components/home/PendingRetakeNotice';
import { PlanCard } from '../../components/home/PlanCard';
import { QuickStartRow } from '../../components/home/QuickStartRow';
import { TodayCard } from '../../components/home/TodayCard';
import { WeekCard } from '../../components/home/WeekCard';
import { Button, Column, Entrance, LoadingState, QueryBoundary } from '../../components/ui';
import { DraftNotice } from '../../components/workouts/DraftNotice';
import { findPendingAssessment } from '../../domain/plan/assessment';
import { findCompletedPlanSession } from '../../domain/plan/plan';
import { useCurrentHour } from '../../hooks/app/useCurrentHour';
import { useIsShortWindow } from '../../hooks/app/useIsShortWindow';
import { useToday } from '../../hooks/app/useToday';
import { useAssessment } from '../../hooks/plan/useAssessment';
import { usePlan } from '../../hooks/plan/usePlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';

const LOADING_CARD_HEIGHTS = [300, 56, 72];

export function HomeScreen({ navigation }) {
  const today = useToday();
  const hour = useCurrentHour();
  const isShortWindow = useIsShortWindow();
  const { data: profile } = useProfile();
  const planQuery = usePlan();
  const assessmentQuery = useAssessment();
  const summariesQuery = useSessionSummaries();

  const greeting = formatGreeting(hour, isShortWindow ? undefined : profile?.displayName);

  function renderContent(plan, assessment, summaries) {
    const pendingTest = findPendingAssessment({ summaries, plan, assessment });
    return (
      <>
        {plan && pendingTest && <PendingRetakeNotice pendingTest={pendingTest} />}
        <Entrance>
          <CardCarousel>
            {plan ? (
              <TodayCard
                plan={plan}
                completedSession={findCompletedPlanSession(plan, summaries, today)}
              />
            ) : (
              <AssessmentCard pendingTest={pendingTest} />
            )}
            {plan && <PlanCard plan={plan} />}
            <WeekCard summaries={summaries} today={today} />
          </CardCarousel>
          <Column gap="$md">
            <IdlePulse isEnabled={plan !== null}>
              <Button
                label="Start workout"
                icon={Play}
                variant={plan ? 'primary' : 'secondary'}
                onPress={() => navigation.navigate('WorkoutPicker')}
              />
            </IdlePulse>
            <QuickStartRow />
          </Column>
        </Entrance>
        <Entrance index={1}>
          <LastWorkoutSection session={summaries[0]} />
        </Entrance>
      </>
    );
  }

  return (
    <TabScreen title={greeting}>
      <DraftNotice />
      <QueryBoundary
        queries={[planQuery, assessmentQuery, summariesQuery]}
        errorMessage="Your plan and workouts couldn’t be read."
        loading={<LoadingState cardHeights={LOADING_CARD_HEIGHTS} />}
      >
        {renderContent}
      </QueryBoundary>
    </TabScreen>
  );
}
