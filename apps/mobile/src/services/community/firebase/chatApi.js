import { COLLECTIONS, getMessagesPath } from '@upcurl/functions/shared/collections';
import { selectMessages } from '@upcurl/functions/shared/queries';

const PAGE_SIZE = 30;

export const createChatApi = ({ live, rest }) => ({
  watchMessages: (groupId, observer) =>
    live.watchPages(selectMessages(groupId), PAGE_SIZE, observer),

  sendText: (senderId, { groupId, text }) =>
    rest.addDocument(getMessagesPath(groupId), { kind: 'text', senderId, text }),

  sendCheer: (senderId, { groupId, recipientId }) =>
    rest.addDocument(getMessagesPath(groupId), { kind: 'cheer', senderId, recipientId }),

  deleteMessage: ({ groupId, messageId }) =>
    rest.deleteDocument(`${getMessagesPath(groupId)}/${messageId}`),

  reportMessage: (reporterId, { groupId, message, reason }) =>
    rest.addDocument(COLLECTIONS.reports, {
      reporterId,
      groupId,
      messageId: message.id,
      senderId: message.senderId,
      text: message.text ?? null,
      reason,
    }),
});
