import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { getErrorMessage, isExpectedError } from '../../domain/community/errorMessages';
import { loadBackend } from '../../services/community/backend';

/** A mutation that calls `request(backend, variables)`. The caller shows its error. */
export function useBackendMutation(request, options) {
  const { firebase } = useDependencies();
  return useMutation({
    mutationFn: async (variables) => request(await loadBackend(firebase), variables),
    meta: { isExpectedError },
    // The variables may hold a password.
    gcTime: 0,
    ...options,
  });
}

/** A backend mutation that reports its failure, and optionally its success, in a toast. */
export function useBackendAction(request, successMessage) {
  const showToast = useToast();
  return useBackendMutation(request, {
    onSuccess: () => successMessage && showToast(successMessage),
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
