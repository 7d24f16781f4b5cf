/** Writes members, groups and results straight to the local emulators. */
import { randomUUID } from 'node:crypto';

import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { getMessagesPath } from '@upcurl/functions/shared/collections';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@upcurl/functions/shared/groups';
import { getEntryId } from '@upcurl/functions/shared/leaderboard';
import { DAY_MS, getPeriodKey } from '@upcurl/functions/shared/periods';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import firebaseConfig from '../../firebase.json';
import { PROJECT_ID } from '../emulators/emulatorSettings';
import { TEST_PASSWORD } from './testLogins';

const { emulators } = firebaseConfig;
const getAddress = ({ host, port }) => `${host}:${port}`;

process.env.FIREBASE_AUTH_EMULATOR_HOST = getAddress(emulators.auth);
process.env.FIRESTORE_EMULATOR_HOST = getAddress(emulators.firestore);
// Keeps Google's client libraries from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: PROJECT_ID });

export const auth = getAuth(app);
export const firestore = getFirestore(app);

export const runWithoutTriggers = (action) => withFunctionTriggersDisabled(emulators.hub, action);

function writeBatch(refsAndData) {
  const batch = firestore.batch();
  for (const [documentRef, data] of refsAndData) batch.set(documentRef, data);
  return batch.commit();
}

/** Returns a member who has no account, for boards and member lists. */
export function buildMember({ id = randomUUID(), ...overrides } = {}) {
  const email = `${id}@example.com`;
  return {
    id,
    email,
    displayName: 'Robin',
    country: 'US',
    level: 'beginner',
    socialLinks: [],
    ...overrides,
  };
}

/** Returns a member who can sign in with TEST_PASSWORD. */
export async function seedAccount(overrides) {
  const member = buildMember(overrides);
  const { id, email, ...profile } = member;
  await auth.createUser({ uid: id, email, password: TEST_PASSWORD });
  await firestore.doc(`profiles/${id}`).set({ ...profile, blockedUserIds: [] });
  return member;
}

/** Each of `results` is `{ member, metric, period, value }`. */
export function seedEntries(results) {
  const lastSessionId = randomUUID();
  const entries = results.map(({ member: { id, displayName, country, level }, ...result }) => ({
    ...result,
    userId: id,
    displayName,
    country,
    level,
    periodKey: getPeriodKey(result.period, Date.now()),
    lastSessionId,
    updatedAt: FieldValue.serverTimestamp(),
    ...(result.metric === 'totalReps' && {
      subtotals: { seed: result.value },
      lastInstallId: 'seed',
    }),
  }));
  return writeBatch(
    entries.map((entry) => [firestore.doc(`leaderboard/${getEntryId(entry)}`), entry]),
  );
}

/** The first of `members` owns the group. */
export async function seedGroup({ members, ...overrides }) {
  const groupRef = firestore.collection('groups').doc();
  const joinedAt = FieldValue.serverTimestamp();
  const group = {
    name: 'Morning crew',
    ownerId: members[0].id,
    memberIds: members.map(({ id }) => id),
    members: Object.fromEntries(
      members.map(({ id, displayName, socialLinks }) => [
        id,
        { displayName, socialLinks, joinedAt },
      ]),
    ),
    chatChannelId: groupRef.id,
    inviteCode: groupRef.id.slice(0, INVITE_CODE_LENGTH).toUpperCase(),
    inviteExpiresAt: new Date(Date.now() + INVITE_LIFETIME_DAYS * DAY_MS),
    ...overrides,
  };
  await groupRef.set(group);
  return { id: groupRef.id, ...group };
}

/** `messages` is oldest first. They are dated a minute apart, up to now. */
export function seedMessages(groupId, messages) {
  const collection = firestore.collection(getMessagesPath(groupId));
  const getSentAt = (index) => new Date(Date.now() - (messages.length - index) * 60_000);
  return writeBatch(
    messages.map((message, index) => [
      collection.doc(),
      { kind: 'text', createdAt: getSentAt(index), ...message },
    ]),
  );
}
