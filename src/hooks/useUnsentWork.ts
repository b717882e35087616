import {shallowEqual} from 'react-redux';

import {useAppSelector} from '../store/hooks';
import {selectSyncEntries} from '../store/syncQueueSlice';

/** Returns the ids of the sync queue's groups, oldest first. Each attempt is one group. */
export function useUnsentWork(): string[] {
  return useAppSelector(
    state => [...new Set(selectSyncEntries(state).map(entry => entry.groupId))],
    shallowEqual,
  );
}
