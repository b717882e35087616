import {useEffect} from 'react';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useInterviewExchanges, type InterviewAttempt} from '../../../hooks/useInterviewExchanges';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {setPosition, submitAttempt} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import type {InterviewExchange} from '../../../utils/interviews';
import {getNextTurn, type InterviewTurn} from '../interviewTurn';

export interface Conversation {
  exchanges: InterviewExchange[];
  /** Equals the question count after the last question. */
  questionIndex: number;
  /** Undefined after the last question. */
  turn: InterviewTurn | undefined;
  showQuestion: (index: number) => void;
  submitInterview: () => void;
}

/** Derives the conversation from the stored attempt, so that it resumes at the same turn. */
export function useConversation(interview: InterviewAttempt): Conversation {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {id: attemptId, position} = interview.attempt;
  const exchanges = useInterviewExchanges(interview);
  const questionIndex = position?.pageIndex ?? 0;
  const exchange = exchanges[questionIndex];
  const turn = exchange && getNextTurn(exchange);

  const showQuestion = useLatestCallback((pageIndex: number) => {
    dispatch(
      setPosition({attemptId, position: {sectionIndex: 0, pageIndex, remainingSeconds: null}}),
    );
  });

  useEffect(() => {
    if (turn?.kind === 'advance') {
      showQuestion(questionIndex + 1);
    }
  }, [turn?.kind, questionIndex, showQuestion]);

  function submitInterview() {
    dispatch(submitAttempt({attemptId}));
    navigation.replace('InterviewReport', {attemptId});
  }

  return {exchanges, questionIndex, turn, showQuestion, submitInterview};
}
