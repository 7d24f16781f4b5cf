import { getFirestore } from 'firebase-admin/firestore';
import {
  buildQuery,
  getDocumentRef,
  getExpiryTimestamp,
  runTransaction,
} from '../lib/firestore.js';
import { COLLECTIONS } from '../shared/collections.js';
import { selectMemberEntriesInRange, selectUserGroups } from '../shared/queries.js';
import { findPassedMateIds, mapMatesToGroupIds } from './achievement.js';

const NOTIFICATION_LIFETIME_DAYS = 90;

/** The range filter runs in the index, so only the entries of passed mates are read. */
async function fetchPassedMateIds(achievement, mateIds) {
  const { board, previousValue, value } = achievement;
  const specs = selectMemberEntriesInRange(board, mateIds, previousValue, value);
  const snapshots = await Promise.all(specs.map((spec) => buildQuery(spec).get()));
  const entries = snapshots.flatMap((snapshot) => snapshot.docs.map((entry) => entry.data()));
  return findPassedMateIds(achievement, entries);
}

async function findDeliveries(transaction, achievement) {
  // Read in the transaction, so that no notification follows a removal or an account deletion.
  const groups = await transaction.get(buildQuery(selectUserGroups(achievement.actorId)));
  const groupIdsByMate = mapMatesToGroupIds(
    achievement,
    groups.docs.map((group) => ({ id: group.id, ...group.data() })),
  );
  const mateIds = [...groupIdsByMate.keys()];
  const recipientIdsByKind = {
    newMax: achievement.isNewMax ? mateIds : [],
    rankUp: await fetchPassedMateIds(achievement, mateIds),
  };
  return Object.entries(recipientIdsByKind).flatMap(([kind, userIds]) =>
    userIds.map((userId) => ({ kind, userId, groupId: groupIdsByMate.get(userId) })),
  );
}

const getDeliveryKey = ({ kind, userId }) => `${kind}_${userId}`;

/**
 * Gives each mate at most one notification of each kind for `achievement`. Deliveries are
 * recorded in a separate document, because a recipient may delete the notification itself
 * before the trigger repeats.
 */
export function notifyMates(achievement) {
  return runTransaction(async (transaction) => {
    const deliveries = await findDeliveries(transaction, achievement);
    if (deliveries.length === 0) return;

    const recordRef = getDocumentRef(COLLECTIONS.achievements, achievement.id);
    const sentKeys = new Set((await transaction.get(recordRef)).get('deliveryKeys'));
    const unsentDeliveries = deliveries.filter(
      (delivery) => !sentKeys.has(getDeliveryKey(delivery)),
    );
    if (unsentDeliveries.length === 0) return;

    const { actorId, board, value, achievedAt } = achievement;
    const expiresAt = getExpiryTimestamp(NOTIFICATION_LIFETIME_DAYS);
    const deliveryKeys = [...sentKeys, ...unsentDeliveries.map(getDeliveryKey)];
    transaction.set(recordRef, { actorId, deliveryKeys, expiresAt });
    for (const delivery of unsentDeliveries) {
      transaction.create(getFirestore().collection(COLLECTIONS.notifications).doc(), {
        ...delivery,
        ...board,
        actorId,
        value,
        isRead: false,
        createdAt: achievedAt,
        expiresAt,
      });
    }
  });
}
