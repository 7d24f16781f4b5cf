import { queryKeys } from '../../config/queryKeys';
import { useUserId } from './useAccount';
import { useBackendAction } from './useBackendMutation';
import { useLiveQuery } from './useLiveQuery';
import { useUnblockedItems } from './useServerProfile';

/** `notifications` is newest first, without those about blocked users. */
export function useNotifications() {
  const userId = useUserId();
  const query = useLiveQuery(queryKeys.community.notifications(userId), (backend, observer) =>
    backend.notifications.watchNotifications(userId, observer),
  );
  return { query, notifications: useUnblockedItems(query, 'actorId') };
}

/** The newest 100 unread notifications, whoever they are about. */
export function useUnreadNotifications() {
  const userId = useUserId();
  return useLiveQuery(queryKeys.community.unread(userId), (backend, observer) =>
    backend.notifications.watchUnread(userId, observer),
  );
}

/** Zero for a guest. */
export const useUnreadCount = () => useUnblockedItems(useUnreadNotifications(), 'actorId').length;

export const useMarkNotificationsRead = () =>
  useBackendAction((backend, notifications) =>
    backend.notifications.markRead(notifications.map(({ id }) => id)),
  );
