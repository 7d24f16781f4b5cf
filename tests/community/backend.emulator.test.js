/** The app's Firebase services against the emulators, with the real rules and functions. */
import { randomUUID } from 'node:crypto';

import { MAX_MESSAGES_PER_MINUTE } from '@upcurl/functions/shared/chat';
import times from 'lodash/times';
import { beforeEach, describe, expect, test, onTestFinished } from 'vitest';

import { createBackend } from '../../apps/mobile/src/services/community/firebase/createBackend';
import { createEmulatorSettings } from '../../dev/emulators/emulatorSettings';
import { firestore, seedAccount, seedGroup, seedMessages } from '../../dev/seed/emulatorData';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';

const POLL_OPTIONS = { timeout: 30_000 };

let member;

/** Returns a separate install of the app, signed in as `member`. */
async function openInstall() {
  const installId = randomUUID();
  const backend = createBackend(createEmulatorSettings('127.0.0.1'), installId);
  await backend.auth.signIn({ email: member.email, password: TEST_PASSWORD });

  function uploadTotal(value, board = { period: 'all', periodKey: 'all' }) {
    const result = { metric: 'totalReps', ...board, value, sessionId: 'session-1' };
    return backend.leaderboard.uploadResult({
      userId: member.id,
      installId,
      profile: member,
      result,
    });
  }
  return { ...backend, uploadTotal };
}

const readTotalEntry = async () =>
  (await firestore.doc(`leaderboard/${member.id}_totalReps_all`).get()).data();

beforeEach(async () => {
  member = await seedAccount();
});

describe('uploadResult', () => {
  test('accepts a resend without doubling the total', async () => {
    const phone = await openInstall();
    await phone.uploadTotal(30);
    expect(await phone.uploadTotal(30)).toBe(true);
    expect((await readTotalEntry()).value).toBe(30);
  });

  test('adds up two installs that upload simultaneously', async () => {
    const [phone, tablet] = await Promise.all([openInstall(), openInstall()]);
    await Promise.all([phone.uploadTotal(30), tablet.uploadTotal(12)]);
    expect((await readTotalEntry()).value).toBe(42);
  });

  test('uses the new name after a rename on another phone', async () => {
    const phone = await openInstall();
    await firestore.doc(`profiles/${member.id}`).update({ displayName: 'Renamed' });
    await phone.uploadTotal(30);
    expect(await readTotalEntry()).toMatchObject({ displayName: 'Renamed', value: 30 });
  });

  test('reports a refusal by the rules', async () => {
    const phone = await openInstall();
    expect(await phone.uploadTotal(30, { period: 'month', periodKey: '2999-01' })).toBe(false);
  });

  test('rejects after a sign-out, so that the result stays queued', async () => {
    const phone = await openInstall();
    await phone.auth.signOut();
    await expect(phone.uploadTotal(30)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('a deleted account', () => {
  test('cannot be restored by a second phone with a valid token', async () => {
    const [phone, tablet] = await Promise.all([openInstall(), openInstall()]);
    await phone.uploadTotal(30);
    await phone.auth.deleteAccount(TEST_PASSWORD);

    const { id, email, ...profile } = member;
    expect(await tablet.profiles.tryCreateProfile(id, profile)).toBe(false);
    await expect(tablet.uploadTotal(12)).rejects.toThrow('has no profile');
    expect(await readTotalEntry()).toBeUndefined();
  });
});

describe('watchMessages', () => {
  test('loses no message between pages when new ones arrive', async () => {
    const phone = await openInstall();
    const { id: groupId } = await seedGroup({ members: [member] });
    const texts = times(40, String);
    await seedMessages(
      groupId,
      texts.map((text) => ({ senderId: member.id, text })),
    );
    let chat;
    const subscription = phone.chat.watchMessages(groupId, { onData: (data) => (chat = data) });
    onTestFinished(subscription.unsubscribe);
    await expect.poll(() => chat?.items.length, POLL_OPTIONS).toBe(30);

    subscription.loadMore();
    await expect.poll(() => chat.items.length, POLL_OPTIONS).toBe(40);
    await phone.chat.sendText(member.id, { groupId, text: 'Newest' });

    await expect
      .poll(() => chat.items.map(({ text }) => text), POLL_OPTIONS)
      .toEqual(['Newest', ...texts.toReversed()]);
    expect(chat.hasMore).toBe(false);
  });
});

describe('sendText', () => {
  test('is refused once the trigger has counted a full window', async () => {
    const { id: groupId } = await seedGroup({ members: [member] });
    const phone = await openInstall();
    const sendText = () => phone.chat.sendText(member.id, { groupId, text: 'Hi' });
    const windowRef = firestore.doc(`sentMessages/${member.id}`);
    await windowRef.set({
      count: MAX_MESSAGES_PER_MINUTE - 1,
      expiresAt: new Date(Date.now() + 60_000),
    });

    await sendText();
    await expect
      .poll(async () => (await windowRef.get()).get('count'), POLL_OPTIONS)
      .toBe(MAX_MESSAGES_PER_MINUTE);

    await expect(sendText()).rejects.toMatchObject({ code: 'chat/refused' });
  });
});
