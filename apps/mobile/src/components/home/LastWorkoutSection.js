import History from 'lucide-react-native/icons/history';

import { SessionRow } from '../history/SessionRow';
import { Card, ListRow, Section } from '../ui';

export function LastWorkoutSection({ session }) {
  return (
    <Section title="Last workout">
      <Card variant="list">
        {session ? (
          <SessionRow session={session} />
        ) : (
          <ListRow
            icon={History}
            title="No workouts yet"
            subtitle="Your first one will show here."
          />
        )}
      </Card>
    </Section>
  );
}
