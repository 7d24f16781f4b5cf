import { useNavigation } from '@react-navigation/native';

import { formatNumber } from '../../utils/format';
import { SessionRow } from '../history/SessionRow';
import { Card, ListRow, Section } from '../ui';

const MAX_ROW_COUNT = 3;

/** The latest `sessions` of `period`, and a link to the rest. */
export function PeriodWorkouts({ sessions, period }) {
  const navigation = useNavigation();
  if (sessions.length === 0) return null;
  const historyParams =
    period.unit === 'all' ? undefined : { unit: period.unit, day: period.firstDay };
  return (
    <Section title="Workouts">
      <Card variant="list">
        {sessions.slice(0, MAX_ROW_COUNT).map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {sessions.length > MAX_ROW_COUNT && (
          <ListRow
            title={`See all ${formatNumber(sessions.length)}`}
            onPress={() => navigation.navigate('History', historyParams)}
          />
        )}
      </Card>
    </Section>
  );
}
