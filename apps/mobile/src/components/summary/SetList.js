import Check from 'lucide-react-native/icons/check';

import { colors } from '../../config/theme';
import { formatCount, formatDuration } from '../../utils/format';
import { Badge, Card, ListRow, Section } from '../ui';

function TargetBadge({ reps, targetReps }) {
  if (targetReps === null) return null;
  if (reps >= targetReps) return <Badge label="Target hit" icon={Check} color={colors.success} />;
  return <Badge label={`Target ${targetReps}`} />;
}

export function SetList({ sets }) {
  return (
    <Section title="Set by set">
      <Card variant="list">
        {sets.map(({ reps, targetReps, durationSec }, index) => (
          <ListRow
            key={index}
            title={formatCount(reps, 'rep')}
            subtitle={`Set ${index + 1} · ${formatDuration(durationSec)}`}
            trailing={<TargetBadge reps={reps} targetReps={targetReps} />}
          />
        ))}
      </Card>
    </Section>
  );
}
