import { arrayUnion, serverTimestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { MAX_MESSAGES_PER_MINUTE, MESSAGE_MAX_LENGTH } from '../../src/shared/chat.js';
import { buildGroup } from '../support/documents.js';
import { writeDocuments } from '../support/isolatedProject.js';
import { getAllowedRoles, isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

const MESSAGE_PATH = 'groups/crew/messages/first';

setUpRulesEnvironment({
  [MESSAGE_PATH]: { kind: 'text', senderId: 'mate', text: 'Hello', createdAt: new Date() },
});

const getGroup = (firestore) => firestore.doc('groups/crew').get();
const listMessages = (firestore) => firestore.collection('groups/crew/messages').get();
const updateGroup = (changes) => (firestore) => firestore.doc('groups/crew').update(changes);
const listGroups =
  (...filter) =>
  (firestore) =>
    firestore
      .collection('groups')
      .where(...filter)
      .get();

function sendMessage(firestore, message) {
  return firestore
    .collection('groups/crew/messages')
    .add({ senderId: 'mate', createdAt: serverTimestamp(), ...message });
}

const buildText = (overrides) => ({ kind: 'text', text: 'Hi', ...overrides });
const buildCheer = (overrides) => ({ kind: 'cheer', recipientId: 'owner', ...overrides });

describe('group access', () => {
  test.each([
    ['get', ['owner', 'mate'], getGroup],
    ['listing all groups', [], (firestore) => firestore.collection('groups').get()],
    ["listing the owner's groups", ['owner'], listGroups('memberIds', 'array-contains', 'owner')],
    ['a search by invite code', [], listGroups('inviteCode', '==', 'ABCD2345')],
    ['create', [], (firestore, role) => firestore.doc('groups/new').set(buildGroup([role]))],
    ['a rename', [], updateGroup({ name: 'Renamed' })],
    ['a change of owner', [], updateGroup({ ownerId: 'mate' })],
    ['adding a member', [], updateGroup({ memberIds: arrayUnion('stranger') })],
    ['delete', [], (firestore) => firestore.doc('groups/crew').delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });

  test.each([
    ['the group and its code', getGroup],
    ['the chat', listMessages],
    ['sending', (firestore) => sendMessage(firestore, buildText())],
  ])('refuses a removed member %s', async (_description, operation) => {
    await writeDocuments({ 'groups/crew': buildGroup(['owner']) });
    expect(await isAllowed('mate', operation)).toBe(false);
  });
});

describe("access to a mate's message", () => {
  test.each([
    ['get', ['owner', 'mate'], (firestore) => firestore.doc(MESSAGE_PATH).get()],
    ['list', ['owner', 'mate'], listMessages],
    [
      'create',
      ['owner', 'mate'],
      (firestore, senderId) => sendMessage(firestore, buildText({ senderId })),
    ],
    ['update', [], (firestore) => firestore.doc(MESSAGE_PATH).update({ text: 'Edited' })],
    ['delete', ['mate'], (firestore) => firestore.doc(MESSAGE_PATH).delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });
});

describe('message fields', () => {
  const canMateSend = (message) =>
    isAllowed('mate', (firestore) => sendMessage(firestore, message));

  test.each([
    ['the longest text, in emoji', buildText({ text: '💪'.repeat(MESSAGE_MAX_LENGTH) })],
    ['several lines', buildText({ text: 'One\nTwo' })],
    ['a cheer', buildCheer()],
  ])('accepts %s', async (_description, message) => {
    expect(await canMateSend(message)).toBe(true);
  });

  test.each([
    ['a forged sender', buildText({ senderId: 'owner' })],
    ['blank text', buildText({ text: '  ' })],
    ['long text', buildText({ text: 'a'.repeat(MESSAGE_MAX_LENGTH + 1) })],
    ['a client timestamp', buildText({ createdAt: new Date(0) })],
    ['an unknown kind', buildText({ kind: 'system' })],
    ['a role field', buildText({ role: 'owner' })],
    ['a premium field', buildText({ premium: true })],
    ['a cheer for oneself', buildCheer({ recipientId: 'mate' })],
    ['a cheer for a stranger', buildCheer({ recipientId: 'stranger' })],
    ['a cheer with text', buildCheer({ text: 'Hi' })],
  ])('refuses %s', async (_description, message) => {
    expect(await canMateSend(message)).toBe(false);
  });
});

describe('message rate limit', () => {
  test.each([
    ['accepts a message below the limit', MAX_MESSAGES_PER_MINUTE - 1, 60_000, true],
    ['refuses a message at the limit', MAX_MESSAGES_PER_MINUTE, 60_000, false],
    ['accepts a message after the window', MAX_MESSAGES_PER_MINUTE, -1000, true],
  ])('%s', async (_description, count, remainingMs, expected) => {
    await writeDocuments({
      'sentMessages/mate': { count, expiresAt: new Date(Date.now() + remainingMs) },
    });
    expect(await isAllowed('mate', (firestore) => sendMessage(firestore, buildText()))).toBe(
      expected,
    );
  });
});
