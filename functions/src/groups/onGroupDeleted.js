import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { COLLECTIONS, getMessagesPath } from '../shared/collections.js';

/** Firestore keeps a deleted document's subcollections, so the chat is deleted separately. */
export const onGroupDeleted = onDocumentDeleted(
  { document: `${COLLECTIONS.groups}/{groupId}`, retry: true },
  (event) => {
    const firestore = getFirestore();
    return firestore.recursiveDelete(firestore.collection(getMessagesPath(event.params.groupId)));
  },
);
