import { useEffect } from 'react';

import { toPublicProfile } from '../../domain/community/publicProfile';
import { accountService } from '../../services/community/accountService';
import { communityCache } from '../../services/community/communityCache';
import { logger } from '../../utils/logger';
import { useProfile } from '../profile/useProfile';
import { useAccount } from './useAccount';
import { useClearUser, usePublishAccount } from './useAuth';
import { useServerProfile } from './useServerProfile';
import { useSubscription } from './useSubscription';
import { SYNC_RETRY_DELAY_MS, useSyncTask } from './useSyncTask';

const logSyncError = (error) => logger.error('Account sync failed', error);

/** Keeps the device's account and profile in step with the server. */
export function useAccountSync() {
  const { data: account } = useAccount();
  const { data: localProfile } = useProfile();
  const { data: serverProfile } = useServerProfile();
  const publishAccount = usePublishAccount();
  const clearUser = useClearUser();

  // Firebase ends the sign-in after a password reset, or a deletion from another phone.
  useSubscription((backend, observer) => backend.auth.watchUser(observer), {
    onData(user) {
      if (!user) clearUser().catch(logSyncError);
    },
    onError: logSyncError,
  });

  useSyncTask({
    name: 'profile',
    inputs: [localProfile, serverProfile].map(toPublicProfile),
    run: async (backend) => publishAccount(await accountService.syncProfile(backend)),
    refetchInterval: account.isDeletionStarted && SYNC_RETRY_DELAY_MS,
  });

  useEffect(() => {
    communityCache.removeExpired().catch(logSyncError);
  }, []);
}
