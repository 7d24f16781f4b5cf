import ListPlus from 'lucide-react-native/icons/list-plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Video from 'lucide-react-native/icons/video';
import sortBy from 'lodash/sortBy';

import { colors } from '../../config/theme';
import { PREMIUM_FEATURES } from '../../domain/premium/features';
import { Column, ListRow } from '../ui';

export const BENEFITS = {
  planAfterFirstWeek: {
    icon: TrendingUp,
    headline: 'Keep your plan going',
    title: 'The full adaptive plan',
    description: 'Every week after the first, with targets that follow your results.',
  },
  creator: {
    icon: ListPlus,
    headline: 'Build your own workouts',
    title: 'The workout creator',
    description: 'Reps, timed sets and rests, in any order you like.',
  },
  video: {
    icon: Video,
    headline: 'Watch your form improve',
    title: 'The video journal',
    description: 'Record clips as you train. They stay on your phone.',
  },
};

/** What premium opens, with `leadingFeature` first. */
export function BenefitList({ leadingFeature }) {
  const features = sortBy(PREMIUM_FEATURES, (feature) => feature !== leadingFeature);
  return (
    <Column>
      {features.map((feature) => {
        const { icon: Icon, title, description } = BENEFITS[feature];
        const leading = (
          <Column padding="$md" borderRadius="$field" backgroundColor="$fill">
            <Icon size={20} color={colors.flame} />
          </Column>
        );
        return <ListRow key={feature} leading={leading} title={title} subtitle={description} />;
      })}
    </Column>
  );
}
