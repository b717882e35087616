import type {QueryClient} from '@tanstack/react-query';

import type {ApiClient} from '../api/client';
import type {Services} from '../services/ServicesContext';
import type {AppStore} from '../store/createStore';
import type {SyncEntry} from '../store/syncQueueSlice';

export interface SyncContext {
  api: ApiClient;
  queryClient: QueryClient;
  services: Services;
  store: AppStore;
}

/**
 * Sends the current data of `entry`, and rejects unless the server stored it. It must be
 * idempotent, and must pass `signal` to each request: the signal aborts at sign-out.
 */
export type Sender = (entry: SyncEntry, context: SyncContext, signal: AbortSignal) => Promise<void>;
