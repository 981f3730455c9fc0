import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { isTransientError } from './api/ApiError';
import type { KeyValueStorage } from './device/types';
import { queryKeys } from './queryKeys';

// Increment it when a cached response changes shape: the app then discards the stored cache.
const FORMAT_VERSION = '1';
const STALE_TIME_MS = 30_000;
const FAILED_QUERY_REFETCH_INTERVAL_MS = 15_000;

/** Server data, kept on the device without expiry so that every screen opens offline. */
export function createQueryCache(storage: KeyValueStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: false,
        refetchInterval: query =>
          isTransientError(query.state.error) &&
          FAILED_QUERY_REFETCH_INTERVAL_MS,
      },
      // networkMode: an offline mutation fails instead of being sent later.
      // gcTime: its variables can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({ storage, key: 'queries' });
  const persistOptions = { queryClient, persister, buster: FORMAT_VERSION };

  return {
    queryClient,

    restoreQueries: () =>
      persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }),

    startPersisting: () =>
      persistQueryClientSubscribe({
        ...persistOptions,
        dehydrateOptions: {
          shouldDehydrateQuery: query =>
            query.state.data !== undefined && query.meta?.isPersisted !== false,
        },
      }),

    async deleteCustomerQueries(): Promise<void> {
      queryClient.removeQueries({ queryKey: queryKeys.customer });
      await persister.removeClient();
    },
  };
}

export type QueryCache = ReturnType<typeof createQueryCache>;
