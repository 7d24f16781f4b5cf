import { randomInt } from 'node:crypto';
import { buildQuery, getExpiryTimestamp } from '../lib/firestore.js';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '../shared/groups.js';
import { selectGroupByInviteCode } from '../shared/queries.js';

// Omits 0, O, 1, I and L, which are easy to misread.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function generateInviteCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

export async function findGroupByInviteCode(transaction, inviteCode) {
  const groups = await transaction.get(buildQuery(selectGroupByInviteCode(inviteCode)));
  return groups.docs[0] ?? null;
}

/** Returns a group's invite fields, with a code that no group has. */
export async function createInvite(transaction) {
  let inviteCode;
  do {
    inviteCode = generateInviteCode();
  } while (await findGroupByInviteCode(transaction, inviteCode));
  return { inviteCode, inviteExpiresAt: getExpiryTimestamp(INVITE_LIFETIME_DAYS) };
}
