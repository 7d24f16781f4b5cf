import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * The Functions emulator attaches no trigger to this project. Tests run the functions in their
 * own process instead, which lets them repeat and reorder events.
 */
export const PROJECT_ID = 'demo-upcurl-isolated';

const FIRESTORE_EMULATOR_HOST = process.env.FIRESTORE_EMULATOR_HOST;
if (!FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is unset. Run this under `firebase emulators:exec`.');
}

// Keeps Google's client libraries from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));

export async function clearFirestore() {
  const path = `emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`http://${FIRESTORE_EMULATOR_HOST}/${path}`, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing Firestore failed with status ${response.status}.`);
}

export function writeDocuments(documentsByPath) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) batch.set(firestore.doc(path), data);
  return batch.commit();
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

export async function readCollection(path) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}

/** Writes a document and returns the `data` of the event that Firestore would deliver for it. */
export async function writeAndCaptureChange(path, data) {
  const documentRef = firestore.doc(path);
  const before = await documentRef.get();
  await documentRef.set(data);
  return { before, after: await documentRef.get() };
}

/** Runs a callable as `userId`, or signed out if that is null. */
export function callAs(userId, callable, data, { signInAgeSec = 0 } = {}) {
  const token = { auth_time: Date.now() / 1000 - signInAgeSec };
  return callable.run({ data, auth: userId && { uid: userId, token } });
}

export const buildRefusal = (reason) => ({ details: { reason } });
