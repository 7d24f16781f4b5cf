import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../config/queryKeys';
import { useDependencies } from '../../contexts/DependenciesContext';
import { accountService } from '../../services/community/accountService';

export const useAccount = () =>
  useQuery({ queryKey: queryKeys.account, queryFn: () => accountService.readAccount() });

/** The signed-in member's id. It is null for a guest, and in a build without Firebase settings. */
export function useUserId() {
  const { firebase } = useDependencies();
  const user = useAccount().data?.user;
  return firebase && user ? user.id : null;
}
