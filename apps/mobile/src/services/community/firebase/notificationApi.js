import { COLLECTIONS } from '@upcurl/functions/shared/collections';
import { selectNotifications, selectUnreadNotifications } from '@upcurl/functions/shared/queries';

const PAGE_SIZE = 30;
const UNREAD_PAGE_SIZE = 100;

export const createNotificationApi = ({ live, rest }) => ({
  watchNotifications: (userId, observer) =>
    live.watchPages(selectNotifications(userId), PAGE_SIZE, observer),

  watchUnread: (userId, observer) =>
    live.watchPages(selectUnreadNotifications(userId), UNREAD_PAGE_SIZE, observer),

  markRead(notificationIds) {
    const paths = notificationIds.map((id) => `${COLLECTIONS.notifications}/${id}`);
    return rest.updateDocuments(paths, { isRead: true });
  },
});
