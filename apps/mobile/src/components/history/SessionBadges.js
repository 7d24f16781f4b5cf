import Download from 'lucide-react-native/icons/download';
import Trophy from 'lucide-react-native/icons/trophy';

import { colors } from '../../config/theme';
import { getPersonalBests } from '../../domain/progress/personalBests';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';
import { Badge, Row } from '../ui';

/** The personal bests that `session` holds, and whether it came from a backup. */
export function SessionBadges({ session }) {
  const { data: summaries = [] } = useSessionSummaries();
  const bests = getPersonalBests(summaries).filter((best) => best.session.id === session.id);
  if (bests.length === 0 && !session.imported) return null;
  return (
    <Row flexWrap="wrap" gap="$sm">
      {bests.map(({ kind, label }) => (
        <Badge key={kind} icon={Trophy} label={label} color={colors.warning} />
      ))}
      {session.imported && <Badge icon={Download} label="From a backup" />}
    </Row>
  );
}
