import { beforeEach, expect, test } from 'vitest';
import { onMessageCreated } from '../src/chat/onMessageCreated.js';
import {
  clearFirestore,
  firestore,
  readDocument,
  writeDocuments,
} from './support/isolatedProject.js';

async function deliverMessage(createdAt = new Date()) {
  const messageRef = await firestore
    .collection('groups/crew/messages')
    .add({ senderId: 'ana', createdAt });
  await onMessageCreated.run({ data: await messageRef.get() });
}

beforeEach(clearFirestore);

test("counts each of a sender's messages", async () => {
  await deliverMessage();
  await deliverMessage();
  expect(await readDocument('sentMessages/ana')).toMatchObject({ count: 2 });
});

test('restarts the count once the window has expired', async () => {
  await writeDocuments({ 'sentMessages/ana': { count: 30, expiresAt: new Date(0) } });
  await deliverMessage();
  expect(await readDocument('sentMessages/ana')).toMatchObject({ count: 1 });
});

test('ignores an event that arrives after its window', async () => {
  await deliverMessage(new Date(Date.now() - 61_000));
  expect(await readDocument('sentMessages/ana')).toBeUndefined();
});
