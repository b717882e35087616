import {useAppDispatch, useAppSelector} from '../store/hooks';
import {retryGroup, selectGroupEntries} from '../store/syncQueueSlice';

interface SyncStatus {
  /** Whether answers or the submission are still on the phone. */
  isAttemptUnsent: boolean;
  unsentRecordingCount: number;
  /** The error code of the first entry that the server refused. */
  refusalCode: string | null;
  /** Whether a request has failed and waits for an automatic retry. */
  isRetrying: boolean;
  retry: () => void;
}

/** Describes what is queued for an attempt, or for any other group of the sync queue. */
export function useSyncStatus(groupId: string): SyncStatus {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => selectGroupEntries(state, groupId));
  return {
    isAttemptUnsent: entries.some(entry => entry.kind === 'attempt'),
    unsentRecordingCount: entries.filter(entry => entry.kind === 'recording').length,
    refusalCode: entries.find(entry => entry.refusalCode !== null)?.refusalCode ?? null,
    isRetrying: entries.some(entry => entry.failureCount > 0 && entry.refusalCode === null),
    retry: () => dispatch(retryGroup(groupId)),
  };
}
