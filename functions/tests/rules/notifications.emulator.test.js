import { describe, expect, test } from 'vitest';
import { getAllowedRoles, setUpRulesEnvironment } from '../support/rulesEnvironment.js';

const PATH = 'notifications/first';
const NOTIFICATION = { userId: 'owner', kind: 'newMax', actorId: 'mate', value: 30, isRead: false };

setUpRulesEnvironment({ [PATH]: NOTIFICATION });

const updateNotification = (changes) => (firestore) => firestore.doc(PATH).update(changes);
const listNotifications = (field, userId) => (firestore) =>
  firestore.collection('notifications').where(field, '==', userId).get();

describe('notification access', () => {
  test.each([
    ['get', ['owner'], (firestore) => firestore.doc(PATH).get()],
    ['listing by recipient', ['owner'], listNotifications('userId', 'owner')],
    ['listing by actor', [], listNotifications('actorId', 'mate')],
    [
      'a forged notification',
      [],
      (firestore) => firestore.collection('notifications').add(NOTIFICATION),
    ],
    ['marking read', ['owner'], updateNotification({ isRead: true })],
    ['a read flag that is not true', [], updateNotification({ isRead: 'yes' })],
    ['a change of value', [], updateNotification({ isRead: true, value: 99 })],
    ['a change of recipient', [], updateNotification({ isRead: true, userId: 'stranger' })],
    ['a premium field', [], updateNotification({ isRead: true, premium: true })],
    ['delete', ['owner'], (firestore) => firestore.doc(PATH).delete()],
  ])('allows %s to %j', async (_operationName, expectedRoles, operation) => {
    expect(await getAllowedRoles(operation)).toEqual(expectedRoles);
  });
});
