import {useRecentAttempts} from '../api/attemptHistory';
import type {Schemas} from '../api/types';
import {selectAttemptItem} from '../store/attemptItemsSlice';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/rootReducer';
import {isMockInterview} from '../utils/interviews';

type ResumableItem = Pick<Schemas['ItemSummary'], 'kind' | 'section' | 'format'>;

interface Candidate {
  id: string;
  itemId: string;
  startedAt: string;
  isOpen: boolean;
}

/**
 * Returns the newest unfinished test or mock interview from this phone or another, optionally
 * limited to one item or one kind of item.
 */
export function useResumableAttemptId(
  itemId?: string,
  kind?: ResumableItem['kind'],
): string | undefined {
  const {data: serverAttempts = []} = useRecentAttempts();
  return useAppSelector(state => {
    const candidates = listCandidates(state, serverAttempts, kind)
      .filter(candidate => itemId === undefined || candidate.itemId === itemId)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    // Starting an item again replaces its earlier attempt.
    const isNewestOfItem = (candidate: Candidate) =>
      candidates.find(other => other.itemId === candidate.itemId) === candidate;
    return candidates.find(candidate => candidate.isOpen && isNewestOfItem(candidate))?.id;
  });
}

function listCandidates(
  state: RootState,
  serverAttempts: Schemas['AttemptSummary'][],
  kind: ResumableItem['kind'] | undefined,
): Candidate[] {
  const isResumable = (item: ResumableItem | undefined) =>
    item && (!kind || item.kind === kind) && (item.kind === 'test' || isMockInterview(item));
  const localCandidates = Object.values(state.attempts)
    .filter(({id}) => isResumable(selectAttemptItem(state, id)))
    .map(attempt => ({...attempt, isOpen: attempt.submittedAt === null}));
  const serverCandidates = serverAttempts
    .filter(attempt => isResumable(attempt) && !(attempt.id in state.attempts))
    .map(attempt => ({...attempt, isOpen: attempt.state === 'in_progress'}));
  return [...localCandidates, ...serverCandidates];
}
