import {onlineManager, type Query, QueryClient} from '@tanstack/react-query';
import {experimental_createQueryPersister} from '@tanstack/react-query-persist-client';

import type {Services} from '../services/ServicesContext';
import {getAccountPath} from '../store/storageRows';
import {isRetryableError} from './errors';
import {createQueryStorage} from './queryStorage';

type CacheServices = Pick<Services, 'keyValueStore' | 'fileStore' | 'crashReporter'>;

/** Increment when a cached response changes shape: entries of another version are discarded. */
const CACHE_VERSION = '1';
const UNUSED_ENTRY_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** A query opts out of persistence with `meta: {isPersisted: false}`. */
function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted !== false;
}

// One row per query, read on first use, so neither start-up nor a write slows as the cache grows.
function createPersister(services: CacheServices, userId: string, maxAge: number) {
  const prefix = `${getAccountPath(userId)}/queries/`;
  return experimental_createQueryPersister({
    storage: createQueryStorage(services, prefix),
    prefix,
    maxAge,
    buster: CACHE_VERSION,
    refetchOnRestore: 'always',
    filters: {predicate: isPersistedQuery},
  });
}

/** Call only while online: offline, an old entry is the only copy that the app can show. */
export function removeUnusedQueries(services: CacheServices, userId: string): Promise<void> {
  return createPersister(services, userId, UNUSED_ENTRY_LIFETIME_MS).persisterGc();
}

/**
 * Creates the cache of one account, or an unpersisted cache if `userId` is null.
 * Offline, a query keeps its stored `data` and fails at once instead of pausing.
 */
export function createQueryClient(services: CacheServices, userId: string | null): QueryClient {
  const persister = userId === null ? null : createPersister(services, userId, Infinity);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        persister: persister?.persisterFn,
        refetchOnReconnect: 'always',
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && onlineManager.isOnline() && isRetryableError(error),
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });

  // The persister saves fetched data only; this saves the results of `setQueryData` too.
  queryClient.getQueryCache().subscribe(event => {
    const isManualUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManualUpdate && isPersistedQuery(event.query)) {
      persister?.persistQuery(event.query).catch(services.crashReporter.recordError);
    }
  });
  return queryClient;
}
