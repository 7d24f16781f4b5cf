/**
 * Every Firestore query of the app and the functions, as plain data. The emulator ignores
 * indexes, so a test checks these specs against firestore.indexes.json instead.
 *
 * @typedef {object} QuerySpec
 * @property {string} path A collection path, or a collection id if `isCollectionGroup` is set.
 * @property {boolean} [isCollectionGroup]
 * @property {Array<[string, string, unknown]>} filters Each is field, operator and value.
 * @property {[string, 'asc' | 'desc']} [order]
 */
import { COLLECTIONS, getMessagesPath } from './collections.js';

const MAX_IN_FILTER_VALUES = 30;

/** Fields whose value is null or undefined are not filtered on. */
function buildEqualityFilters(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value != null)
    .map(([field, value]) => [field, '==', value]);
}

function splitIntoBatches(values) {
  return Array.from({ length: Math.ceil(values.length / MAX_IN_FILTER_VALUES) }, (_, index) =>
    values.slice(index * MAX_IN_FILTER_VALUES, (index + 1) * MAX_IN_FILTER_VALUES),
  );
}

function selectByField(path, field, value) {
  return { path, filters: [[field, '==', value]] };
}

function addFilters(spec, ...filters) {
  return { ...spec, filters: [...spec.filters, ...filters] };
}

export function selectBoard({ metric, periodKey, country, level }) {
  return {
    path: COLLECTIONS.leaderboard,
    filters: buildEqualityFilters({ metric, periodKey, country, level }),
    order: ['value', 'desc'],
  };
}

export function selectEntriesAbove(board, value) {
  return addFilters(selectBoard(board), ['value', '>', value]);
}

/** Returns one spec for each batch of `userIds`. */
export function selectMemberEntries({ metric, periodKey }, userIds) {
  return splitIntoBatches(userIds).map((batch) =>
    addFilters(selectBoard({ metric, periodKey }), ['userId', 'in', batch]),
  );
}

/** Returns one spec for each batch of `userIds`. The range excludes `upperValue`. */
export function selectMemberEntriesInRange(board, userIds, lowerValue, upperValue) {
  return selectMemberEntries(board, userIds).map((spec) =>
    addFilters(spec, ['value', '>=', lowerValue], ['value', '<', upperValue]),
  );
}

export function selectUserEntries(userId) {
  return selectByField(COLLECTIONS.leaderboard, 'userId', userId);
}

export function selectUserGroups(userId) {
  return { path: COLLECTIONS.groups, filters: [['memberIds', 'array-contains', userId]] };
}

export function selectGroupByInviteCode(inviteCode) {
  return selectByField(COLLECTIONS.groups, 'inviteCode', inviteCode);
}

export function selectMessages(groupId) {
  return { path: getMessagesPath(groupId), filters: [], order: ['createdAt', 'desc'] };
}

export function selectNotifications(userId) {
  return {
    ...selectByField(COLLECTIONS.notifications, 'userId', userId),
    order: ['createdAt', 'desc'],
  };
}

export function selectUnreadNotifications(userId) {
  return addFilters(selectNotifications(userId), ['isRead', '==', false]);
}

/** Returns one spec for each kind of document that is deleted with an account. */
export function selectAccountDocuments(userId) {
  return [
    selectUserEntries(userId),
    selectByField(COLLECTIONS.notifications, 'userId', userId),
    selectByField(COLLECTIONS.notifications, 'actorId', userId),
    selectByField(COLLECTIONS.achievements, 'actorId', userId),
    selectByField(COLLECTIONS.reports, 'reporterId', userId),
    selectByField(COLLECTIONS.reports, 'senderId', userId),
    { ...selectByField(COLLECTIONS.messages, 'senderId', userId), isCollectionGroup: true },
  ];
}
