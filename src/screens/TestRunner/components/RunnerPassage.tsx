import {type ReactElement, useCallback} from 'react';

import {PassageView} from '../../../components/organisms/passage/PassageView';
import {useAppDispatch} from '../../../store/hooks';
import {toggleHighlight} from '../../../store/runnerSlice';
import type {TestPage} from '../../../utils/testPages';
import {useRunner} from '../RunnerContext';

/** The part's passage with the learner's highlights. A mock offers no translations. */
export function RunnerPassage({page: {part, partId}}: {page: TestPage}): ReactElement | null {
  const {attemptId, item, session} = useRunner();
  const dispatch = useAppDispatch();
  const toggleSentence = useCallback(
    (sentenceId: string) => dispatch(toggleHighlight({attemptId, partId, sentenceId})),
    [attemptId, dispatch, partId],
  );
  return (
    part.passage && (
      <PassageView
        passage={part.passage}
        lexicon={session.mode === 'practice' ? item.lexicon : undefined}
        highlightedSentenceIds={session.highlightedSentenceIdsByPart[partId]}
        onSentencePress={toggleSentence}
      />
    )
  );
}
