import {useEvaluations} from '../api/evaluations';
import type {Schemas} from '../api/types';
import type {LocalAttempt} from '../store/localAttempt';
import {
  getAnswerStatus,
  listCurrentResponses,
  listQuestions,
  type InterviewExchange,
} from '../utils/interviews';
import {useIsOnline} from './useIsOnline';
import {useSyncStatus} from './useSyncStatus';

export interface InterviewAttempt {
  attempt: LocalAttempt;
  item: Schemas['ItemDetail'];
}

/** Returns an exchange for each question, and follows the evaluations until they finish. */
export function useInterviewExchanges({attempt, item}: InterviewAttempt): InterviewExchange[] {
  const isOnline = useIsOnline();
  const {isRetrying} = useSyncStatus(attempt.id);
  const questions = listQuestions(item);
  const responses = questions.flatMap(({id}) => listCurrentResponses(attempt.recordings, id));
  const answers = useEvaluations(attempt.id, responses).map(({response, ...state}) => ({
    response,
    evaluation: state.evaluation,
    status: getAnswerStatus(state, isOnline && !isRetrying),
  }));
  return questions.map(question => ({
    question,
    answers: answers.filter(({response}) => response.questionId === question.id),
  }));
}
