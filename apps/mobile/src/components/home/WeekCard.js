import { useNavigation } from '@react-navigation/native';

import { selectActiveDays, selectDayRange, sumReps } from '../../domain/progress/activeDays';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { getPeriod, listPeriods } from '../../domain/progress/periods';
import { useCurrentStreak } from '../../hooks/sessions/useCurrentStreak';
import { formatCount, formatNumber } from '../../utils/format';
import { CardLink } from './CardLink';
import { HomeCard } from './HomeCard';
import { MiniBars } from './MiniBars';

export function WeekCard({ summaries, today }) {
  const navigation = useNavigation();
  const streak = useCurrentStreak();

  const week = getPeriod('week', today);
  const activeDays = selectActiveDays(summaries, week);
  const bars = listPeriods('day', week).map((period) => {
    const value = sumReps(selectDayRange(activeDays, period));
    return {
      value,
      label: formatDayAs(period.firstDay, 'EEEEE'),
      color: value > 0 ? '$fillStrong' : '$fillSelected',
      isCurrent: period.firstDay === today,
    };
  });

  return (
    <HomeCard
      overline="This week"
      title={formatCount(sumReps(activeDays), 'rep')}
      message={streak > 0 ? `${formatNumber(streak)}-day streak` : 'Train today to start a streak'}
      glowColor={null}
      renderArt={(height) => (
        <MiniBars
          height={height}
          summary={`Trained on ${formatCount(activeDays.length, 'day')}`}
          bars={bars}
        />
      )}
      action={<CardLink label="View progress" onPress={() => navigation.navigate('Progress')} />}
    />
  );
}
