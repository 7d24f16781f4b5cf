import { useProfile } from '../../../hooks/profile/useProfile';
import { Card, Text } from '../../ui';
import { EntrySummary } from './BoardRow';

const UNRANKED_HINTS = {
  maxReps: 'To rank here, finish a camera-counted 60-second test without pausing.',
  totalReps: 'To rank here, finish a camera-counted workout.',
};

function getUnrankedHint({ metric, country, level }, profile) {
  const isFilteredOut =
    (country && country !== profile?.country) || (level && level !== profile?.level);
  return isFilteredOut ? 'Your country or level is outside these filters.' : UNRANKED_HINTS[metric];
}

export function OwnRankCard({ row, filters }) {
  const { data: profile } = useProfile();
  return (
    <Card flexDirection="row" paddingVertical="$sm" paddingLeft="$md" borderColor="$borderSelected">
      {row ? (
        <EntrySummary {...row} name="You" />
      ) : (
        <Text variant="caption" color="$textSecondary" flex={1} textAlign="center">
          {getUnrankedHint(filters, profile)}
        </Text>
      )}
    </Card>
  );
}
