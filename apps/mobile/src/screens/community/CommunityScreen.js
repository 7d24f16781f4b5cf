import { TabScreen } from '../../components/app/TabScreen';
import { GroupList } from '../../components/community/groups/GroupList';
import { WorldLeaderboard } from '../../components/community/leaderboard/Leaderboard';
import { MemberGate } from '../../components/community/MemberGate';
import { NotificationsButton } from '../../components/community/notifications/NotificationsButton';
import { SectionTabs } from '../../components/community/SectionTabs';
import { OfflineBanner, UploadNotice } from '../../components/community/SyncNotices';
import { Column } from '../../components/ui';
import { sizes, spacing } from '../../config/theme';
import { useTabBarLayout } from '../../hooks/app/useTabBarLayout';
import { useUserId } from '../../hooks/community/useAccount';

const TAB_LABELS = { leaderboard: 'Leaderboard', groups: 'Groups' };

export function CommunityScreen({ navigation, route }) {
  const isMember = useUserId() !== null;
  const { bottomOffset } = useTabBarLayout();
  const tab = route.params?.tab === 'groups' ? 'groups' : 'leaderboard';

  return (
    <TabScreen
      title="Community"
      titleAction={isMember && <NotificationsButton />}
      scrolls={!isMember}
    >
      <MemberGate>
        <Column
          flex={1}
          gap="$md"
          marginTop={-spacing.md}
          paddingBottom={bottomOffset + sizes.tabBar + spacing.sm}
        >
          <SectionTabs
            labels={TAB_LABELS}
            value={tab}
            onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
          />
          <OfflineBanner />
          <UploadNotice />
          {tab === 'groups' ? <GroupList /> : <WorldLeaderboard />}
        </Column>
      </MemberGate>
    </TabScreen>
  );
}
