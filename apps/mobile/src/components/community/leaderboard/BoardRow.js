import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { MAX_EXACT_RANK } from '../../../domain/community/boards';
import { getCountryFlag, getCountryName } from '../../../domain/profile/countries';
import { LEVEL_NAMES } from '../../../domain/profile/profile';
import { formatCount, formatNumber } from '../../../utils/format';
import { Avatar, Column, Row, Text } from '../../ui';
import { CheerButton } from '../CheerButton';

const RANK_SIZE = 28;
const MIN_WIDTH_FOR_AVATAR = 360;
const SUMMARY_STYLE = { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md };
const PODIUM_COLORS = { 1: '$gold', 2: '$silver', 3: '$bronze' };

const formatRank = (rank) =>
  rank > MAX_EXACT_RANK ? `${formatNumber(MAX_EXACT_RANK)}+` : formatNumber(rank);

function RankMark({ rank }) {
  const podiumColor = PODIUM_COLORS[rank];
  return (
    <Row
      minWidth={RANK_SIZE}
      minHeight={RANK_SIZE}
      justifyContent="center"
      borderRadius="$round"
      backgroundColor={podiumColor}
    >
      <Text variant="button" color={podiumColor ? '$textInverse' : '$textSecondary'}>
        {formatRank(rank)}
      </Text>
    </Row>
  );
}

/** One entry's rank, name and value, which a screen reader reads as a whole. */
export function EntrySummary({ name, rank, displayName, country, level, value }) {
  const { width, fontScale } = useWindowDimensions();
  const details = [formatCount(value, 'rep'), getCountryName(country), LEVEL_NAMES[level]];
  return (
    <View
      accessible
      role="group"
      aria-label={`Rank ${formatRank(rank)}: ${name}, ${details.join(', ')}`}
      style={SUMMARY_STYLE}
    >
      <RankMark rank={rank} />
      {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={displayName} size={36} />}
      <Column flex={1}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          <Text variant="caption" color="$text">
            {getCountryFlag(country)}
          </Text>{' '}
          {LEVEL_NAMES[level]}
        </Text>
      </Column>
      <Text variant="heading" fontFamily="$bold">
        {formatNumber(value)}
      </Text>
    </View>
  );
}

/** Takes the entry's fields as props, so that an unchanged row does not render again. */
export const BoardRow = memo(function BoardRow({ isOwn, groupId, ...entry }) {
  return (
    <Row
      gap="$xs"
      marginBottom="$xs"
      paddingVertical="$sm"
      paddingLeft="$md"
      paddingRight={groupId ? '$xs' : '$lg'}
      borderRadius="$button"
      backgroundColor={isOwn ? '$fillSelected' : '$fillSubtle'}
    >
      <EntrySummary {...entry} name={entry.displayName} />
      {groupId && (
        <Column width="$touchTarget" height="$touchTarget">
          {!isOwn && (
            // A new result can be cheered again.
            <CheerButton
              key={entry.value}
              groupId={groupId}
              recipientId={entry.userId}
              recipientName={entry.displayName}
            />
          )}
        </Column>
      )}
    </Row>
  );
});
