import { isDeepStrictEqual } from 'node:util';
import { FieldPath } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { buildQuery, getDocumentRef, runTransaction } from '../lib/firestore.js';
import { COLLECTIONS } from '../shared/collections.js';
import { selectUserEntries, selectUserGroups } from '../shared/queries.js';

const ENTRY_FIELDS = ['displayName', 'country', 'level'];
const MEMBER_FIELDS = ['displayName', 'socialLinks'];

/** Copies from the stored profile and not from the event, since events arrive in any order. */
function copyProfileFields({ userId, fields, targetSpec, parentPath = [] }) {
  return runTransaction(async (transaction) => {
    const profile = await transaction.get(getDocumentRef(COLLECTIONS.profiles, userId));
    if (!profile.exists) return;

    const targets = await transaction.get(buildQuery(targetSpec).select());
    const pathsAndValues = fields.flatMap((field) => [
      new FieldPath(...parentPath, field),
      profile.get(field),
    ]);
    for (const target of targets.docs) transaction.update(target.ref, ...pathsAndValues);
  });
}

export const onProfileUpdated = onDocumentUpdated(
  { document: `${COLLECTIONS.profiles}/{userId}`, retry: true },
  async ({ params: { userId }, data: { before, after } }) => {
    const hasChanged = (field) => !isDeepStrictEqual(before.get(field), after.get(field));

    if (ENTRY_FIELDS.some(hasChanged)) {
      const targetSpec = selectUserEntries(userId);
      await copyProfileFields({ userId, fields: ENTRY_FIELDS, targetSpec });
    }
    if (MEMBER_FIELDS.some(hasChanged)) {
      const targetSpec = selectUserGroups(userId);
      const parentPath = ['members', userId];
      await copyProfileFields({ userId, fields: MEMBER_FIELDS, targetSpec, parentPath });
    }
  },
);
