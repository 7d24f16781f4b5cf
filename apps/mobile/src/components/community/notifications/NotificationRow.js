import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';

import { colors } from '../../../config/theme';
import { METRIC_NAMES } from '../../../domain/community/boards';
import { getMemberName } from '../../../domain/community/members';
import { formatCount } from '../../../utils/format';
import { formatShortTimestamp } from '../../../utils/formatTimestamp';
import { Card, Column, ListRow } from '../../ui';
import { CheerButton } from '../CheerButton';

const BOARD_NAMES = { week: 'Weekly', month: 'Monthly', all: 'All time' };
const KINDS = {
  newMax: { Icon: Trophy, verbPhrase: 'set a new max of' },
  rankUp: { Icon: TrendingUp, verbPhrase: 'passed you with' },
};

/** `group` is one that the user still shares with the actor, or null. */
export function NotificationRow({ notification, group, today, onPress }) {
  const { kind, actorId, value, metric, period, isRead, createdAt } = notification;
  const { Icon, verbPhrase } = KINDS[kind];
  const actorName = getMemberName(group, actorId);
  const title = `${actorName} ${verbPhrase} ${formatCount(value, 'rep')}`;
  const details = [
    METRIC_NAMES[metric],
    BOARD_NAMES[period],
    formatShortTimestamp(createdAt, today),
  ];

  return (
    <Card
      variant="list"
      flexDirection="row"
      alignItems="center"
      marginBottom="$sm"
      paddingRight="$xs"
      backgroundColor={isRead ? 'transparent' : '$card'}
    >
      <Column flex={1}>
        <ListRow
          label={[isRead ? title : `Unread: ${title}`, ...details].join(', ')}
          leading={<Icon size={20} color={isRead ? colors.textMuted : colors.flame} />}
          title={title}
          subtitle={details.join(' · ')}
          color={isRead ? colors.textSecondary : colors.text}
          trailing={null}
          onPress={onPress}
        />
      </Column>
      {group && <CheerButton groupId={group.id} recipientId={actorId} recipientName={actorName} />}
    </Card>
  );
}
