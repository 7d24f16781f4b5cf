import { MAX_GROUP_MEMBERS } from '@upcurl/functions/shared/groups';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import { FlatList } from 'react-native';

import { SOCIAL_PLATFORM_NAMES } from '../../../domain/profile/socialLinks';
import { useUserId } from '../../../hooks/community/useAccount';
import { useItemSheet } from '../../../hooks/community/useItemSheet';
import { useBlockedUserIds } from '../../../hooks/community/useServerProfile';
import { Avatar, Badge, Column, Heading, ListRow } from '../../ui';
import { InviteCard } from './InviteCard';
import { LeaveGroupButton } from './LeaveGroupButton';
import { MemberSheet } from './MemberSheet';

export function MemberList({ group }) {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const memberSheet = useItemSheet();
  const members = group.memberIds.map((id) => ({ id, ...group.members[id] }));

  function renderBadge(memberId) {
    if (blockedUserIds.includes(memberId)) return <Badge label="Blocked" icon={Ban} />;
    return memberId === group.ownerId ? <Badge label="Owner" icon={Crown} /> : undefined;
  }

  const renderMember = ({ item: member }) => (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.id === userId ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.socialLinks
        .map(({ platform }) => SOCIAL_PLATFORM_NAMES[platform])
        .join(' · ')}
      trailing={renderBadge(member.id)}
      onPress={() => memberSheet.openSheet(member)}
    />
  );

  return (
    <>
      <FlatList
        data={members}
        renderItem={renderMember}
        ListHeaderComponent={
          <Column gap="$xl" marginBottom="$xs">
            <InviteCard group={group} isOwner={group.ownerId === userId} />
            <Heading variant="label">
              {members.length} of {MAX_GROUP_MEMBERS} members
            </Heading>
          </Column>
        }
        ListFooterComponent={
          <Column marginTop="$lg">
            <LeaveGroupButton group={group} />
          </Column>
        }
      />
      <MemberSheet group={group} sheet={memberSheet} />
    </>
  );
}
