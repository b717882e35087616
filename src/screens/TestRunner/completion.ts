import type {Question} from '../../components/organisms/question/questionProps';
import {type Completion, getCompletion} from '../../components/organisms/question/responses';
import {selectAnswer, selectLatestRecording} from '../../store/attemptsSlice';
import type {RootState} from '../../store/rootReducer';

export function selectCompletion(
  state: RootState,
  attemptId: string,
  question: Question,
): Completion {
  if (question.type === 'speaking') {
    return selectLatestRecording(state, attemptId, question.id) ? 'answered' : 'unanswered';
  }
  return getCompletion(question, selectAnswer(state, attemptId, question.id));
}
