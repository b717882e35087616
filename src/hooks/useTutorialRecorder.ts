import {isToday} from 'date-fns/isToday';

import type {Schemas} from '../api/types';
import {selectOpenAttempts, startAttempt} from '../store/attemptsSlice';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {useAppNavigation} from './useAppNavigation';

interface TutorialRecorder {
  /** Undefined until the recorder has been opened today. */
  attemptId: string | undefined;
  /** Opens the recorder, to read `referenceText` aloud or else to answer the question. */
  openRecorder: (referenceText?: string) => void;
}

/** A day's recordings share one attempt, so that feedback can show the previous scores. */
export function useTutorialRecorder(
  item: Schemas['ItemDetail'],
  questionId: string,
): TutorialRecorder {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const attemptId = useAppSelector(
    state =>
      selectOpenAttempts(state).find(
        attempt => attempt.revisionId === item.revisionId && isToday(attempt.startedAt),
      )?.id,
  );

  function openRecorder(referenceText?: string) {
    navigation.navigate('RecordAnswer', {
      attemptId: attemptId ?? dispatch(startAttempt({item, mode: 'practice'})).payload.attemptId,
      questionId,
      referenceText,
    });
  }
  return {attemptId, openRecorder};
}
