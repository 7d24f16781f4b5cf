import { serverTimestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { REPORT_REASONS } from '../../src/shared/chat.js';
import { getAllowedRoles, isAllowed, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

const PATH = 'reports/first';
const REPORT = {
  reporterId: 'owner',
  groupId: 'crew',
  messageId: 'first',
  senderId: 'mate',
  text: 'Buy now',
  reason: 'spam',
};

setUpRulesEnvironment({
  'groups/crew/messages/first': { kind: 'text', senderId: 'mate', text: 'Buy now' },
  'groups/crew/messages/cheer': { kind: 'cheer', senderId: 'mate', recipientId: 'owner' },
  [PATH]: REPORT,
});

const createReport = (overrides) => (firestore) =>
  firestore.collection('reports').add({ ...REPORT, createdAt: serverTimestamp(), ...overrides });

describe('report access', () => {
  test.each([
    ['get', [], (firestore) => firestore.doc(PATH).get()],
    [
      'list',
      [],
      (firestore, role) => firestore.collection('reports').where('reporterId', '==', role).get(),
    ],
    [
      'create',
      ['owner', 'mate'],
      (firestore, reporterId) => createReport({ reporterId })(firestore),
    ],
    ['update', [], (firestore) => firestore.doc(PATH).update({ reason: 'harassment' })],
    ['delete', [], (firestore) => firestore.doc(PATH).delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });
});

describe('report fields', () => {
  test.each([
    ...REPORT_REASONS.map((reason) => [`reason ${reason}`, { reason }]),
    ['a report of a cheer', { messageId: 'cheer', text: null }],
  ])('accepts %s', async (_description, overrides) => {
    expect(await isAllowed('owner', createReport(overrides))).toBe(true);
  });

  test.each([
    ['a forged reporter', { reporterId: 'mate' }],
    ['a false quotation', { text: 'Something worse' }],
    ['a false sender', { senderId: 'stranger' }],
    ['a missing message', { messageId: 'missing' }],
    ['an unknown reason', { reason: 'other' }],
    ['a role field', { role: 'moderator' }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await isAllowed('owner', createReport(overrides))).toBe(false);
  });
});
