import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { useUserId } from './useAccount';
import { useBackendAction, useBackendMutation } from './useBackendMutation';
import { useLiveQuery } from './useLiveQuery';

export function useGroups() {
  const userId = useUserId();
  return useLiveQuery(queryKeys.community.groups(userId), (backend, observer) =>
    backend.groups.watchGroups(userId, observer),
  );
}

/** Replaces the current screen with the group, once the listener has delivered it. */
export function useOpenGroupWhenListed(groupId, tab) {
  const navigation = useNavigation();
  const isListed = useGroups().data?.items.some(({ id }) => id === groupId);
  useEffect(() => {
    if (isListed) navigation.replace('Group', { groupId, tab });
  }, [isListed, navigation, groupId, tab]);
}

/** Returns a function that goes back to the list, unless the user has left the screen already. */
export function useOpenGroupList() {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    navigation.popTo('Tabs', { screen: 'Community', params: { tab: 'groups' } });
  };
}

export const useCreateGroup = () =>
  useBackendMutation((backend, input) => backend.groups.createGroup(input));

export const useJoinGroup = () =>
  useBackendMutation((backend, input) => backend.groups.joinGroup(input));

/** `onLeft` also runs if the listener has unmounted the caller by then, unlike a mutate callback. */
export const useLeaveGroup = (onLeft) =>
  useBackendAction(
    (backend, input) => backend.groups.leaveGroup(input).then(onLeft),
    'You left the group.',
  );

export const useRemoveMember = () =>
  useBackendAction(
    (backend, input) => backend.groups.removeMember(input),
    'Member removed. The invite code has changed.',
  );

export const useRenewInvite = () =>
  useBackendAction((backend, input) => backend.groups.renewInvite(input), 'The new code is ready.');
