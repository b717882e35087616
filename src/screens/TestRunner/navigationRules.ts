import type {Schemas} from '../../api/types';
import type {RunnerSession} from '../../store/runnerSession';
import type {TestPage} from '../../utils/testPages';

interface RuleInput {
  session: Pick<RunnerSession, 'mode' | 'endedTrackIds'>;
  section: Schemas['SectionView'];
}

export interface PageTrack {
  /** The id of the part or question that owns the track. */
  id: string;
  track: Schemas['Track'];
  previewSeconds: number;
  page: TestPage;
}

export function canNavigateFreely({session, section}: RuleInput): boolean {
  // Returning to a question would restart its timer.
  const hasQuestionTimers = section.parts.some(part => part.questions.some(hasOwnTimer));
  return session.mode === 'practice' || (section.allowsBackNavigation && !hasQuestionTimers);
}

function hasOwnTimer({type, respSec}: Schemas['QuestionView']): boolean {
  return type !== 'speaking' && respSec !== null;
}

export function hasTrackEnded({session}: RuleInput, trackId: string): boolean {
  return session.endedTrackIds.includes(trackId);
}

/** Returns the recording that `page` asks about. A speaking question's own audio is its prompt. */
export function getPageTrack(page: TestPage): PageTrack | null {
  const {part, partId, question} = page;
  if (question.audio && question.type !== 'speaking') {
    return {id: question.id, track: question.audio, previewSeconds: 0, page};
  }
  return part.audio && {id: partId, track: part.audio, previewSeconds: part.previewSeconds, page};
}

/** A mock with free navigation plays its recordings in order, whichever page is open. */
export function getActiveTrack(
  input: RuleInput,
  pages: TestPage[],
  page: TestPage,
): PageTrack | null {
  if (input.session.mode === 'practice' || !canNavigateFreely(input)) {
    return getPageTrack(page);
  }
  const tracks = pages.map(getPageTrack).filter(track => track !== null);
  return tracks.find(({id}) => !hasTrackEnded(input, id)) ?? tracks.at(-1) ?? null;
}

/** Whether a mock has yet to finish playing the recording that `page` asks about. */
export function isAwaitingTrack(input: RuleInput, page: TestPage): boolean {
  const track = getPageTrack(page);
  return input.session.mode === 'mock' && track !== null && !hasTrackEnded(input, track.id);
}

/** A forward-only mock cannot leave a page before its recording ends. */
export function canLeavePage(input: RuleInput, page: TestPage): boolean {
  return canNavigateFreely(input) || !isAwaitingTrack(input, page);
}

/** Without reading time, a forward-only mock shows a part's questions after its recording. */
export function isQuestionHidden(input: RuleInput, page: TestPage): boolean {
  return (
    !canLeavePage(input, page) && page.question.audio === null && page.part.previewSeconds === 0
  );
}

/** Returns the length of the page's own timer, or null if it has none or cannot start yet. */
export function getQuestionTimerSeconds(input: RuleInput, page: TestPage): number | null {
  const isTimed = input.session.mode === 'mock' && hasOwnTimer(page.question);
  return isTimed && !isAwaitingTrack(input, page) ? page.question.respSec : null;
}

/** A mock allows a second recording only in place of an interrupted first one. */
export function canRecordAgain(
  session: Pick<RunnerSession, 'mode' | 'interruptedQuestionIds'>,
  {questionId, version}: Pick<Schemas['ResponseBody'], 'questionId' | 'version'>,
): boolean {
  return (
    session.mode === 'practice' ||
    (version === 1 && session.interruptedQuestionIds.includes(questionId))
  );
}
