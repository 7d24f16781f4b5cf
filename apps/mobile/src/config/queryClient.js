import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logger } from '../utils/logger';

// The defaults suit data on the device: it needs no network, and only a mutation changes it.
export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logger.error(`Query ${query.queryHash} failed`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isExpectedError?.(error)) logger.error('Mutation failed', error);
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
