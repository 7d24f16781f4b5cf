import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { LiveList } from '../../components/community/LiveList';
import { MemberGate } from '../../components/community/MemberGate';
import { NotificationRow } from '../../components/community/notifications/NotificationRow';
import { OfflineBanner } from '../../components/community/SyncNotices';
import { EmptyState, IconButton, Screen } from '../../components/ui';
import { findActorGroup } from '../../domain/community/members';
import { useToday } from '../../hooks/app/useToday';
import { useUserId } from '../../hooks/community/useAccount';
import { useIsOffline } from '../../hooks/community/useConnection';
import { useGroups } from '../../hooks/community/useGroups';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotifications,
} from '../../hooks/community/useNotifications';

function MarkAllReadButton() {
  const isOffline = useIsOffline();
  const unreadNotifications = useUnreadNotifications().data?.items ?? [];
  const markRead = useMarkNotificationsRead();
  if (unreadNotifications.length === 0) return null;
  return (
    <IconButton
      label="Mark all as read"
      icon={CheckCheck}
      disabled={isOffline || markRead.isPending}
      onPress={() => markRead.mutate(unreadNotifications)}
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const isMember = useUserId() !== null;
  const isOffline = useIsOffline();
  const today = useToday();
  const groups = useGroups().data?.items ?? [];
  const { query, notifications } = useNotifications();
  const markRead = useMarkNotificationsRead();

  function openBoard(notification, group) {
    if (!notification.isRead && !isOffline) markRead.mutate([notification]);
    const params = { metric: notification.metric, period: notification.period };
    if (group) navigation.navigate('Group', { groupId: group.id, ...params });
    else navigation.popTo('Tabs', { screen: 'Community', params });
  }

  function renderNotification({ item }) {
    const group = findActorGroup(groups, item);
    return (
      <NotificationRow
        notification={item}
        group={group}
        today={today}
        onPress={() => openBoard(item, group)}
      />
    );
  }

  return (
    <Screen title="Notifications" headerRight={<MarkAllReadButton />} scrolls={!isMember}>
      <MemberGate>
        <OfflineBanner />
        <LiveList
          query={query}
          data={notifications}
          renderItem={renderNotification}
          errorMessage="Your notifications couldn’t be loaded."
          empty={
            <EmptyState
              icon={Bell}
              title="Nothing new"
              message="You’ll hear when someone in your groups sets a new max or passes you."
            />
          }
        />
      </MemberGate>
    </Screen>
  );
}
