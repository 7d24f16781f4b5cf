import { describe, expect, test } from 'vitest';
import { getAllowedRoles, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

// `entitlements` stands for any collection that the rules do not name.
const COLLECTION_IDS = [
  'achievements',
  'deletedAccounts',
  'failedJoins',
  'sentMessages',
  'entitlements',
];
const DOCUMENT = { userId: 'owner', actorId: 'owner' };

setUpRulesEnvironment(Object.fromEntries(COLLECTION_IDS.map((id) => [`${id}/owner`, DOCUMENT])));

describe.each(COLLECTION_IDS)('%s', (collectionId) => {
  test.each([
    ['get', (collection) => collection.doc('owner').get()],
    ['list', (collection) => collection.get()],
    ['create', (collection) => collection.doc('mate').set(DOCUMENT)],
    ['update', (collection) => collection.doc('owner').update({ count: 0 })],
    ['delete', (collection) => collection.doc('owner').delete()],
  ])('allows %s to no client', async (_operationName, operation) => {
    const roles = await getAllowedRoles((firestore) =>
      operation(firestore.collection(collectionId)),
    );
    expect(roles).toEqual([]);
  });
});
