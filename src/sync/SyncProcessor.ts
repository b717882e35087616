import {ApiError, getErrorCode, isRetryableError} from '../api/errors';
import type {RootState} from '../store/rootReducer';
import {selectUserId} from '../store/sessionSlice';
import {completeEntry, failEntry, selectSyncEntries, type SyncEntry} from '../store/syncQueueSlice';
import {getRetryDelayMs} from './backoff';
import {SENDERS} from './senders';
import type {SyncContext} from './SyncContext';

/** How long changes that are not urgent, such as keystrokes, collect before one request. */
export const BATCH_DELAY_MS = 3000;
const MAX_CONCURRENT_REQUEST_COUNT = 3;

type Timer = ReturnType<typeof setTimeout>;

/** Returns the entries of each group in order, without refused entries, which block nothing. */
function selectSendableGroups(state: RootState): SyncEntry[][] {
  const groups = new Map<string, SyncEntry[]>();
  for (const entry of selectSyncEntries(state)) {
    if (entry.refusalCode === null) {
      groups.set(entry.groupId, [...(groups.get(entry.groupId) ?? []), entry]);
    }
  }
  return [...groups.values()];
}

/** Sends one account's queue. It waits with timers and never reads the device clock. */
export class SyncProcessor {
  private readonly context: SyncContext;
  private readonly userId: string;
  private readonly abortController = new AbortController();
  private readonly sendingGroupIds = new Set<string>();
  /** Keyed by entry id. */
  private readonly backoffTimers = new Map<string, Timer>();
  private batchTimer: Timer | undefined;
  private isOnline = false;

  constructor(context: SyncContext, userId: string) {
    this.context = context;
    this.userId = userId;
  }

  /** Runs until `stopProcessing` is called or the account signs out. */
  startProcessing(): void {
    const {store, services} = this.context;
    const unsubscribeFromStore = store.subscribe(() => this.processQueue());
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(isOnline => {
      if (isOnline && !this.isOnline) {
        this.clearBackoffTimers();
      }
      this.isOnline = isOnline;
      this.processQueue();
    });
    this.abortController.signal.addEventListener('abort', () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    });
  }

  stopProcessing(): void {
    this.abortController.abort();
    this.clearBackoffTimers();
    clearTimeout(this.batchTimer);
  }

  private processQueue({isBatchDue = false} = {}): void {
    const state = this.context.store.getState();
    if (selectUserId(state) !== this.userId) {
      this.stopProcessing();
      return;
    }
    for (const group of selectSendableGroups(state)) {
      const [firstEntry] = group;
      if (firstEntry === undefined || !this.canSendEntry(firstEntry)) {
        continue;
      }
      if (isBatchDue || group.some(entry => entry.isUrgent)) {
        void this.sendEntry(firstEntry);
      } else {
        this.scheduleBatch();
      }
    }
  }

  private canSendEntry(entry: SyncEntry): boolean {
    // A manual retry resets `failureCount`, which ends the backoff.
    const isBackingOff = entry.failureCount > 0 && this.backoffTimers.has(entry.id);
    return (
      this.isOnline &&
      !isBackingOff &&
      !this.sendingGroupIds.has(entry.groupId) &&
      this.sendingGroupIds.size < MAX_CONCURRENT_REQUEST_COUNT
    );
  }

  private async sendEntry(entry: SyncEntry): Promise<void> {
    const {signal} = this.abortController;
    this.sendingGroupIds.add(entry.groupId);
    const [outcome] = await Promise.allSettled([SENDERS[entry.kind](entry, this.context, signal)]);
    this.sendingGroupIds.delete(entry.groupId);
    if (signal.aborted) {
      return;
    }
    if (outcome.status === 'fulfilled') {
      this.context.store.dispatch(completeEntry(entry));
    } else {
      this.handleFailure(entry, outcome.reason);
    }
  }

  private handleFailure(entry: SyncEntry, error: unknown): void {
    const {store, services} = this.context;
    if (isRetryableError(error)) {
      this.scheduleRetry(entry);
      store.dispatch(failEntry({...entry, refusalCode: null}));
      return;
    }
    if (!(error instanceof ApiError)) {
      services.crashReporter.recordError(error);
    }
    store.dispatch(failEntry({...entry, refusalCode: getErrorCode(error)}));
  }

  private scheduleBatch(): void {
    this.batchTimer ??= setTimeout(() => {
      this.batchTimer = undefined;
      this.processQueue({isBatchDue: true});
    }, BATCH_DELAY_MS);
  }

  private scheduleRetry(entry: SyncEntry): void {
    const retryEntry = () => {
      this.backoffTimers.delete(entry.id);
      this.processQueue();
    };
    clearTimeout(this.backoffTimers.get(entry.id));
    this.backoffTimers.set(
      entry.id,
      setTimeout(retryEntry, getRetryDelayMs(entry.failureCount + 1)),
    );
  }

  private clearBackoffTimers(): void {
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }
}
