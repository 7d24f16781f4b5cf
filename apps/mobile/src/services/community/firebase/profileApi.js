import { COLLECTIONS } from '@upcurl/functions/shared/collections';
import { arrayRemove, arrayUnion } from 'firebase/firestore/lite';

export const getProfilePath = (userId) => `${COLLECTIONS.profiles}/${userId}`;

export const createProfileApi = ({ live, rest }) => ({
  watchProfile: (userId, observer) => live.watchDocument(getProfilePath(userId), observer),

  readProfile: (userId) => rest.readDocument(getProfilePath(userId)),

  /** Resolves with false for an account whose deletion has started. */
  tryCreateProfile: (userId, publicProfile) =>
    rest.trySetDocument(getProfilePath(userId), { ...publicProfile, blockedUserIds: [] }),

  updateProfile: (userId, changes) => rest.updateDocuments([getProfilePath(userId)], changes),

  setBlocked: (userId, { memberId, isBlocked }) =>
    rest.updateDocuments([getProfilePath(userId)], {
      blockedUserIds: isBlocked ? arrayUnion(memberId) : arrayRemove(memberId),
    }),
});
