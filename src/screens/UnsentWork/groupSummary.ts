import type {SyncEntry, SyncEntryKind} from '../../store/syncQueueSlice';

type GroupStatus = 'waiting' | 'sending' | 'retrying' | 'refused';

export function getGroupStatus(entries: SyncEntry[], isOnline: boolean): GroupStatus {
  if (entries.some(entry => entry.refusalCode !== null)) {
    return 'refused';
  }
  if (!isOnline) {
    return 'waiting';
  }
  return entries.some(entry => entry.failureCount > 0) ? 'retrying' : 'sending';
}

export function countEntriesByKind(entries: SyncEntry[]): [SyncEntryKind, number][] {
  const counts = new Map<SyncEntryKind, number>();
  entries.forEach(({kind}) => counts.set(kind, (counts.get(kind) ?? 0) + 1));
  return [...counts];
}
