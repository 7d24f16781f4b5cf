import { selectUserGroups } from '@upcurl/functions/shared/queries';
import { httpsCallable } from 'firebase/functions';

export function createGroupApi({ live, functions }) {
  const bindCallable = (name) => async (input) =>
    (await httpsCallable(functions, name)(input)).data;
  return {
    watchGroups: (userId, observer) => live.watchQueries([selectUserGroups(userId)], observer),
    createGroup: bindCallable('createGroup'),
    joinGroup: bindCallable('joinGroup'),
    leaveGroup: bindCallable('leaveGroup'),
    removeMember: bindCallable('removeMember'),
    renewInvite: bindCallable('renewInvite'),
  };
}
