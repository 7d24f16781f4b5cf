import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';

import { colors } from '../../config/theme';
import { getPersonalBests } from '../../domain/progress/personalBests';
import { useToday } from '../../hooks/app/useToday';
import { formatDay } from '../../utils/format';
import { Card, ListRow, Row, Section, Text } from '../ui';

const BEST_ICONS = {
  maxTest: Timer,
  set: Repeat,
  workout: Trophy,
  day: CalendarCheck,
  pace: Gauge,
  streak: Flame,
};

export const PersonalBests = memo(function PersonalBests({ summaries }) {
  const navigation = useNavigation();
  const today = useToday();
  const bests = getPersonalBests(summaries);
  if (bests.length === 0) return null;
  return (
    <Section title="Personal bests">
      <Card variant="list">
        {bests.map(({ kind, label, valueText, session }) => (
          <ListRow
            key={kind}
            icon={BEST_ICONS[kind]}
            title={valueText}
            subtitle={label}
            trailing={
              <Row gap="$xs">
                <Text variant="caption">{formatDay(session.day, today)}</Text>
                <ChevronRight size={18} color={colors.textMuted} />
              </Row>
            }
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          />
        ))}
      </Card>
    </Section>
  );
});
