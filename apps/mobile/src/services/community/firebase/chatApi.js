import { COLLECTIONS, getMessagesPath } from '@upcurl/functions/shared/collections';
import { selectMessages } from '@upcurl/functions/shared/queries';

const PAGE_SIZE = 30;

async function sendMessage(rest, groupId, message) {
  try {
    await rest.addDocument(getMessagesPath(groupId), message);
  } catch (error) {
    // The rules give no reason. For a valid message it is the rate limit, or a change of members.
    if (error.code !== 'permission-denied') throw error;
    const refusal = new Error(`The rules refused a message to group ${groupId}`, { cause: error });
    throw Object.assign(refusal, { code: 'chat/refused' });
  }
}

export const createChatApi = ({ live, rest }) => ({
  watchMessages: (groupId, observer) =>
    live.watchPages(selectMessages(groupId), PAGE_SIZE, observer),

  sendText: (senderId, { groupId, text }) =>
    sendMessage(rest, groupId, { kind: 'text', senderId, text }),

  sendCheer: (senderId, { groupId, recipientId }) =>
    sendMessage(rest, groupId, { kind: 'cheer', senderId, recipientId }),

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
