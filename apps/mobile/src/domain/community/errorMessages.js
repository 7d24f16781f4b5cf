import { MAX_MESSAGES_PER_MINUTE } from '@upcurl/functions/shared/chat';
import { REFUSALS } from '@upcurl/functions/shared/refusals';

const UNREACHABLE_MESSAGE = 'Upcurl can’t reach the server. Check your connection and try again.';
const INVALID_CREDENTIALS_MESSAGE = 'That email and password don’t match.';
const WEAK_PASSWORD_MESSAGE = 'Choose a stronger password.';

const MESSAGES_BY_CODE = {
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/invalid-credential': INVALID_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That email address isn’t valid.',
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-not-found': INVALID_CREDENTIALS_MESSAGE,
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/wrong-password': INVALID_CREDENTIALS_MESSAGE,
  'chat/refused': `That wasn’t sent. Group members can send ${MAX_MESSAGES_PER_MINUTE} messages a minute.`,
  'functions/deadline-exceeded': UNREACHABLE_MESSAGE,
  'functions/unavailable': UNREACHABLE_MESSAGE,
  'deadline-exceeded': UNREACHABLE_MESSAGE,
  unavailable: UNREACHABLE_MESSAGE,
};

const findErrorMessage = (error) =>
  REFUSALS[error.details?.reason]?.message ?? MESSAGES_BY_CODE[error.code];

// Firestore reports a request that got no response as `unknown`.
const CONNECTION_ERROR_CODES = ['deadline-exceeded', 'unavailable', 'unknown'];

export const isConnectionError = (error) => CONNECTION_ERROR_CODES.includes(error?.code);

export const isExpectedError = (error) => findErrorMessage(error) !== undefined;

/** The SDK reports a failed request as `internal` or `unknown`, so the default names that too. */
export const getErrorMessage = (error) =>
  findErrorMessage(error) ?? 'That didn’t work. Check your connection and try again.';

export const UPLOAD_REFUSED_MESSAGE =
  'The leaderboard refused a result as too high or dated in the future. The workout is still saved on this phone.';
