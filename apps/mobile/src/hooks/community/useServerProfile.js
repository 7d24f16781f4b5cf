import { useEffect, useMemo } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { useUserId } from './useAccount';
import { useBackendAction } from './useBackendMutation';
import { useLiveQuery } from './useLiveQuery';

const NO_IDS = [];

export function useServerProfile() {
  const userId = useUserId();
  return useLiveQuery(queryKeys.community.profile(userId), (backend, observer) =>
    backend.profiles.watchProfile(userId, observer),
  );
}

export const useBlockedUserIds = () => useServerProfile().data?.blockedUserIds ?? NO_IDS;

/** Returns the items of `query` whose `authorField` is not a blocked user's id. */
export function useUnblockedItems({ data, loadMore }, authorField) {
  const blockedUserIds = useBlockedUserIds();

  // A page of hidden items adds no rows, so the list would never ask for the next one.
  useEffect(() => {
    if (blockedUserIds.includes(data?.items.at(-1)?.[authorField])) loadMore();
  }, [data, blockedUserIds, authorField, loadMore]);

  return useMemo(
    () => (data?.items ?? []).filter((item) => !blockedUserIds.includes(item[authorField])),
    [data, blockedUserIds, authorField],
  );
}

function useSetBlocked(isBlocked, successMessage) {
  const userId = useUserId();
  return useBackendAction(
    (backend, memberId) => backend.profiles.setBlocked(userId, { memberId, isBlocked }),
    successMessage,
  );
}

export const useBlockMember = () =>
  useSetBlocked(true, 'Blocked. You can undo this under Members.');

export const useUnblockMember = () => useSetBlocked(false, 'Unblocked.');
