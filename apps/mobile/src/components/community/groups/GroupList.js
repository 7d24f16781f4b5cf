import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';

import { useUserId } from '../../../hooks/community/useAccount';
import { useGroups } from '../../../hooks/community/useGroups';
import { formatCount } from '../../../utils/format';
import { Avatar, Button, Card, EmptyState, ListRow, Row } from '../../ui';
import { LiveList } from '../LiveList';

const ACTION_STYLE = { flexGrow: 1 };

function GroupActions() {
  const navigation = useNavigation();
  const buttonProps = { variant: 'secondary', isCompact: true, style: ACTION_STYLE };
  return (
    <Row flexWrap="wrap" gap="$sm" marginBottom="$lg">
      <Button
        {...buttonProps}
        label="New group"
        icon={Plus}
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <Button
        {...buttonProps}
        label="Join by code"
        icon={Ticket}
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </Row>
  );
}

export function GroupList() {
  const navigation = useNavigation();
  const userId = useUserId();
  const groupsQuery = useGroups();

  const renderGroup = ({ item: { id, name, memberIds, ownerId } }) => (
    <Card variant="list" marginBottom="$sm">
      <ListRow
        leading={<Avatar name={name} size={48} />}
        title={name}
        subtitle={`${formatCount(memberIds.length, 'member')}${ownerId === userId ? ' · Yours' : ''}`}
        onPress={() => navigation.navigate('Group', { groupId: id })}
      />
    </Card>
  );

  return (
    <LiveList
      query={groupsQuery}
      data={sortBy(groupsQuery.data?.items, ({ name }) => name.toLowerCase())}
      renderItem={renderGroup}
      ListHeaderComponent={GroupActions}
      errorMessage="Your groups couldn’t be loaded."
      empty={
        <EmptyState
          icon={Users}
          title="No groups yet"
          message="Start one for your friends, or join theirs with an invite code."
        />
      }
    />
  );
}
