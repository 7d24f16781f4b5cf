import Users from 'lucide-react-native/icons/users';

import { Chat } from '../../components/community/chat/Chat';
import { MemberList } from '../../components/community/groups/MemberList';
import { GroupLeaderboard } from '../../components/community/leaderboard/Leaderboard';
import { LiveQueryBoundary } from '../../components/community/LiveQueryBoundary';
import { MemberGate } from '../../components/community/MemberGate';
import { SectionTabs } from '../../components/community/SectionTabs';
import { OfflineBanner } from '../../components/community/SyncNotices';
import { Button, Column, EmptyState, Screen } from '../../components/ui';
import { spacing } from '../../config/theme';
import { useGroups, useOpenGroupList } from '../../hooks/community/useGroups';

const TAB_LABELS = { leaderboard: 'Leaderboard', chat: 'Chat', members: 'Members' };
const TAB_PANELS = { leaderboard: GroupLeaderboard, chat: Chat, members: MemberList };

function NotMemberState() {
  const openGroupList = useOpenGroupList();
  return (
    <EmptyState
      icon={Users}
      title="You’re not in this group"
      message="Ask one of its members for an invite."
    >
      <Button label="See my groups" onPress={openGroupList} />
    </EmptyState>
  );
}

export function GroupScreen({ navigation, route: { params } }) {
  const groupsQuery = useGroups();
  const group = groupsQuery.data?.items.find(({ id }) => id === params.groupId);
  const tab = Object.hasOwn(TAB_PANELS, params.tab) ? params.tab : 'leaderboard';
  const Panel = TAB_PANELS[tab];

  if (!group) {
    return (
      <Screen title="Group">
        <MemberGate>
          <LiveQueryBoundary query={groupsQuery} errorMessage="The group couldn’t be loaded.">
            <NotMemberState />
          </LiveQueryBoundary>
        </MemberGate>
      </Screen>
    );
  }
  return (
    <Screen title={group.name} scrolls={false}>
      <Column flex={1} gap="$md" marginTop={-spacing.md} paddingBottom="$md">
        <SectionTabs
          labels={TAB_LABELS}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
        <OfflineBanner />
        <Panel key={group.id} group={group} />
      </Column>
    </Screen>
  );
}
