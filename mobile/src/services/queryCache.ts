import type { Session } from '@noonplate/contracts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';
import type { CacheStorage, CrashReporter } from '@/platform/types';
import { getQueryCacheKey, isCurrentToken } from '@/store/session';
import { reportUnexpectedError } from '@/utils/errors';

const CACHE_MAX_AGE_MS = milliseconds({ days: 7 });
/**
 * Increment when the app cannot render a persisted response of the previous release. That discards
 * the whole cache, including unsent support messages and the run of an offline courier.
 */
const CACHE_VERSION = '1';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => reportUnexpectedError(crashReporter, error),
    }),
    defaultOptions: {
      // A failed query is fetched again on reconnection or by the user's Retry.
      queries: { gcTime: CACHE_MAX_AGE_MS, retry: false },
      // An offline mutation fails at once: a paused one could run after the cutoff.
      // gcTime 0 releases its variables, which can hold a password or card number.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Bounds the stored size of a paged list, and the requests that refresh it. */
export function truncateToFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Nothing is persisted when `session` is null. */
export function createPersistOptions(
  storage: CacheStorage,
  session: Session | null,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      key: session ? getQueryCacheKey(session.user.id) : undefined,
      storage: session && {
        getItem: key => storage.getItem(key),
        removeItem: key => storage.removeItem(key),
        // Writes are throttled, so one can run after sign-out has removed the key.
        setItem: (key, value) =>
          isCurrentToken(session.token)
            ? storage.setItem(key, value)
            : undefined,
      },
    }),
    dehydrateOptions: {
      // Unlike the default predicate, this keeps data whose latest refetch failed.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      serializeData: truncateToFirstPage,
      shouldDehydrateMutation: () => false,
    },
  };
}
