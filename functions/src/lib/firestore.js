import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../shared/periods.js';

export function getDocumentRef(collectionPath, documentId) {
  return getFirestore().collection(collectionPath).doc(documentId);
}

/** Converts a spec from shared/queries.js to an Admin SDK query. */
export function buildQuery({ path, isCollectionGroup, filters, order }) {
  const firestore = getFirestore();
  const source = isCollectionGroup ? firestore.collectionGroup(path) : firestore.collection(path);
  const filteredQuery = filters.reduce((query, filter) => query.where(...filter), source);
  return order ? filteredQuery.orderBy(...order) : filteredQuery;
}

export function runTransaction(updateFunction) {
  return getFirestore().runTransaction(updateFunction);
}

export function getExpiryTimestamp(lifetimeDays) {
  return Timestamp.fromMillis(Date.now() + lifetimeDays * DAY_MS);
}
