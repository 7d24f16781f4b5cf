import { MAX_MESSAGES_PER_MINUTE } from '@upcurl/functions/shared/chat';
import { REFUSALS } from '@upcurl/functions/shared/refusals';

const UNREACHABLE = 'Upcurl can’t reach the server. Check your connection and try again.';
const WRONG_CREDENTIALS = 'That email and password don’t match.';
const WEAK_PASSWORD = 'Choose a stronger password.';

const MESSAGES_BY_CODE = {
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': 'That email address isn’t valid.',
  'auth/network-request-failed': UNREACHABLE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'chat/refused': `That wasn’t sent. Group members can send ${MAX_MESSAGES_PER_MINUTE} messages a minute.`,
  'functions/deadline-exceeded': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'deadline-exceeded': UNREACHABLE,
  unavailable: UNREACHABLE,
};

const findErrorMessage = (error) =>
  REFUSALS[error.details?.reason]?.message ?? MESSAGES_BY_CODE[error.code];

export const isExpectedError = (error) => findErrorMessage(error) !== undefined;

/** The SDK reports a failed request as `internal` or `unknown`, so the default names that too. */
export const getErrorMessage = (error) =>
  findErrorMessage(error) ?? 'That didn’t work. Check your connection and try again.';

export const UPLOAD_REFUSED_MESSAGE =
  'The leaderboard refused a result as too high or dated in the future. The workout is still saved on this phone.';
