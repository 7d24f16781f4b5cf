import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryKeys } from '../../config/queryKeys';
import { accountService } from '../../services/community/accountService';
import { uploadService } from '../../services/community/uploadService';
import { useUserId } from './useAccount';
import { useBackendAction, useBackendMutation } from './useBackendMutation';

/** Returns `publishAccount(account)`. The account service also edits the local profile. */
export function usePublishAccount() {
  const queryClient = useQueryClient();
  return useCallback(
    async (account) => {
      await queryClient.invalidateQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData(queryKeys.account, account);
    },
    [queryClient],
  );
}

/** Returns `clearUser()`, which makes the user a guest and removes the cached server data. */
export function useClearUser() {
  const queryClient = useQueryClient();
  const publishAccount = usePublishAccount();
  return useCallback(async () => {
    await publishAccount(await accountService.clearUser());
    queryClient.removeQueries({ queryKey: queryKeys.community.all });
  }, [queryClient, publishAccount]);
}

export const useSignIn = () =>
  useBackendMutation((backend, credentials) => accountService.signIn(backend, credentials), {
    onSuccess: usePublishAccount(),
  });

export const useSignUp = () =>
  useBackendMutation((backend, fields) => accountService.signUp(backend, fields), {
    onSuccess: usePublishAccount(),
  });

export const useSendPasswordReset = () =>
  useBackendMutation((backend, { email }) => backend.auth.sendPasswordReset(email));

export function useSignOut() {
  const clearUser = useClearUser();
  return useBackendAction(async (backend) => {
    await backend.auth.signOut();
    await clearUser();
  });
}

export function useDeleteAccount() {
  const userId = useUserId();
  const clearUser = useClearUser();
  return useBackendMutation(async (backend, { password }) => {
    await backend.auth.deleteAccount(password);
    await backend.auth.signOut();
    await clearUser();
    await uploadService.removeQueue(userId);
  });
}
