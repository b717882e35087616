import {useRecentAttempts} from '../api/attemptHistory';
import type {Schemas} from '../api/types';
import {selectAttemptItem} from '../store/attemptItemsSlice';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/rootReducer';

interface Candidate {
  id: string;
  itemId: string;
  startedAt: string;
  isOpen: boolean;
}

/** Returns the newest unfinished test from this phone or another, optionally on one item only. */
export function useResumableAttemptId(itemId?: string): string | undefined {
  const {data: serverAttempts = []} = useRecentAttempts();
  return useAppSelector(state => {
    const candidates = listTestAttempts(state, serverAttempts)
      .filter(candidate => itemId === undefined || candidate.itemId === itemId)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    // Starting an item again replaces its earlier attempt.
    const isNewestOfItem = (candidate: Candidate) =>
      candidates.find(other => other.itemId === candidate.itemId) === candidate;
    return candidates.find(candidate => candidate.isOpen && isNewestOfItem(candidate))?.id;
  });
}

function listTestAttempts(
  state: RootState,
  serverAttempts: Schemas['AttemptSummary'][],
): Candidate[] {
  const localCandidates = Object.values(state.attempts)
    .filter(({id}) => selectAttemptItem(state, id)?.kind === 'test')
    .map(attempt => ({...attempt, isOpen: attempt.submittedAt === null}));
  const serverCandidates = serverAttempts
    .filter(({id, kind}) => kind === 'test' && !(id in state.attempts))
    .map(attempt => ({...attempt, isOpen: attempt.state === 'in_progress'}));
  return [...localCandidates, ...serverCandidates];
}
