import { DocumentReference, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

function wrapMethod(prototype, name, wrapper) {
  const original = prototype[name];
  prototype[name] = function (...args) {
    return wrapper(original.apply(this, args));
  };
  return () => {
    prototype[name] = original;
  };
}

/**
 * Counts the Admin SDK's document reads and writes during `action`, as Firestore bills them:
 * a query costs one read for each result, and one if it has none.
 */
export async function countOperations(action) {
  const counts = { readCount: 0, writeCount: 0 };
  const countReads = async (pendingSnapshot) => {
    const snapshot = await pendingSnapshot;
    counts.readCount += snapshot.size || 1;
    return snapshot;
  };
  const countWrite = (batch) => {
    counts.writeCount += 1;
    return batch;
  };

  // Transactions and single-document writes both go through WriteBatch.
  const restoreFunctions = [
    ...[DocumentReference, Query, Transaction].map(({ prototype }) =>
      wrapMethod(prototype, 'get', countReads),
    ),
    ...['create', 'set', 'update', 'delete'].map((name) =>
      wrapMethod(WriteBatch.prototype, name, countWrite),
    ),
  ];
  try {
    await action();
    return counts;
  } finally {
    restoreFunctions.forEach((restore) => restore());
  }
}
