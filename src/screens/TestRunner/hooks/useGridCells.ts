import {shallowEqual} from 'react-redux';

import type {GridCell} from '../../../components/organisms/question/QuestionGrid';
import {useAppSelector} from '../../../store/hooks';
import type {TestPage} from '../../../utils/testPages';
import {selectCompletion} from '../completion';
import {useRunner} from '../RunnerContext';

export function useGridCells(
  pages: TestPage[],
  onPagePress: (pageIndex: number) => void,
): GridCell[] {
  const {attemptId, session} = useRunner();
  const completions = useAppSelector(
    state => pages.map(({question}) => selectCompletion(state, attemptId, question)),
    shallowEqual,
  );
  return pages.map(({question, pageIndex}) => ({
    question,
    status: completions[pageIndex] ?? 'unanswered',
    isCurrent: pageIndex === session.pageIndex,
    isFlagged: session.flaggedQuestionIds.includes(question.id),
    onPress: () => onPagePress(pageIndex),
  }));
}
