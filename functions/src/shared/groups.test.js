import { describe, expect, test } from 'vitest';
import { buildInviteLink, inviteCodeSchema } from './groups.js';

describe('inviteCodeSchema', () => {
  test.each([
    'ABCD2345',
    'abcd2345',
    ' abcd 2345\n',
    'ABCD-2345',
    'ABCD\u00a02345\u200b',
    '“ABCD2345”',
    buildInviteLink('ABCD2345'),
    'Upcurl://join/abcd2345/?source=chat',
    `Join “Core 24/7” on Upcurl: ${buildInviteLink('ABCD2345')}. See you there!`,
  ])('reads the code in %j', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('ABCD2345');
  });

  test.each(['', 'ABCD234', 'ABCD23456', 'upcurl://join/'])('refuses %j', (text) => {
    expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toMatch(/8 letters/);
  });
});
