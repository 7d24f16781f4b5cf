import { onDocumentCreated } from 'firebase-functions/firestore';
import { getDocumentRef, runTransaction } from '../lib/firestore.js';
import { readRateWindow } from '../lib/rateWindow.js';
import { COLLECTIONS, getMessagesPath } from '../shared/collections.js';

const RATE_LIMIT_WINDOW_MS = 60 * 1000;

/** Counts each sender's messages. The rules refuse more once the count reaches the limit. */
export const onMessageCreated = onDocumentCreated(
  `${getMessagesPath('{groupId}')}/{messageId}`,
  async ({ data: message }) => {
    // A backlog of late events must not count against the current window.
    if (Date.now() - message.get('createdAt').toMillis() > RATE_LIMIT_WINDOW_MS) return;

    const windowRef = getDocumentRef(COLLECTIONS.sentMessages, message.get('senderId'));
    await runTransaction(async (transaction) => {
      const sentMessages = await readRateWindow(transaction, windowRef, RATE_LIMIT_WINDOW_MS);
      sentMessages.incrementCount();
    });
  },
);
