import { z } from 'zod';

const GROUP_NAME_MIN_LENGTH = 3;
const GROUP_NAME_MAX_LENGTH = 30;
export const MAX_GROUP_MEMBERS = 100;
export const MAX_GROUPS_PER_USER = 10;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;
export const MAX_FAILED_JOINS_PER_HOUR = 10;

export const groupNameSchema = z
  .string()
  .trim()
  .min(GROUP_NAME_MIN_LENGTH, `Use at least ${GROUP_NAME_MIN_LENGTH} characters.`)
  .max(GROUP_NAME_MAX_LENGTH, `Use at most ${GROUP_NAME_MAX_LENGTH} characters.`);

function extractInviteCode(text) {
  const codeInLink = text.match(/\bjoin\/([a-z0-9]+)/i)?.[1];
  return (codeInLink ?? text).replace(/[^a-z0-9]/gi, '').toUpperCase();
}

/** Accepts a code in any case and spacing, or any text that contains an invite link. */
export const inviteCodeSchema = z
  .string()
  .transform(extractInviteCode)
  .pipe(
    z
      .string()
      .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`),
  );

export function buildInviteLink(inviteCode) {
  return `upcurl://join/${inviteCode}`;
}
