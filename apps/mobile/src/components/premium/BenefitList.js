import ListPlus from 'lucide-react-native/icons/list-plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Video from 'lucide-react-native/icons/video';
import sortBy from 'lodash/sortBy';

import { PREMIUM_FEATURES } from '../../domain/premium/features';
import { Column, IconTile, ListRow } from '../ui';

export const BENEFITS = {
  planAfterFirstWeek: {
    icon: TrendingUp,
    headline: 'Keep your plan going',
    title: 'The full adaptive plan',
    description: 'Grows with you after week 1',
  },
  creator: {
    icon: ListPlus,
    headline: 'Train your own way',
    title: 'The workout creator',
    description: 'Mix reps, timers and rests',
  },
  video: {
    icon: Video,
    headline: 'See your form improve',
    title: 'The video journal',
    description: 'Clips that stay on your phone',
  },
};

/** What premium opens, with `leadingFeature` first. */
export function BenefitList({ leadingFeature }) {
  const features = sortBy(PREMIUM_FEATURES, (feature) => feature !== leadingFeature);
  return (
    <Column>
      {features.map((feature) => {
        const { icon, title, description } = BENEFITS[feature];
        return (
          <ListRow
            key={feature}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={description}
          />
        );
      })}
    </Column>
  );
}
