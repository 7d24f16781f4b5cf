import { MAX_GROUP_MEMBERS, MAX_GROUPS_PER_USER } from './groups.js';

/** The errors that callables return, keyed by the `reason` in the error's details. */
export const REFUSALS = {
  signedOut: { code: 'unauthenticated', message: 'Sign in first.' },
  staleSignIn: { code: 'unauthenticated', message: 'Enter your password again to continue.' },
  profileMissing: {
    code: 'failed-precondition',
    message: 'Your account is not ready yet. Try again in a moment.',
  },
  notMember: { code: 'permission-denied', message: 'You are not in this group.' },
  notOwner: { code: 'permission-denied', message: 'Only the group’s owner can do that.' },
  memberMissing: { code: 'not-found', message: 'That person is no longer in this group.' },
  selfRemoval: { code: 'invalid-argument', message: 'To remove yourself, leave the group.' },
  inviteInvalid: {
    code: 'not-found',
    message: 'No group has that code. Check it, or ask for a new invite.',
  },
  inviteExpired: {
    code: 'failed-precondition',
    message: 'That invite has expired. Ask the group’s owner for a new one.',
  },
  groupFull: {
    code: 'resource-exhausted',
    message: `That group is full. A group holds ${MAX_GROUP_MEMBERS} members.`,
  },
  tooManyGroups: {
    code: 'resource-exhausted',
    message: `You can be in ${MAX_GROUPS_PER_USER} groups at a time. Leave one first.`,
  },
  tooManyFailedJoins: {
    code: 'resource-exhausted',
    message: 'Too many wrong codes. Try again in an hour.',
  },
};
