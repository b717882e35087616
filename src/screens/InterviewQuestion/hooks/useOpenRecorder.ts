import {isToday} from 'date-fns/isToday';

import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {selectOpenAttempts, startAttempt} from '../../../store/attemptsSlice';
import {useAppStore} from '../../../store/hooks';

/**
 * Returns a function that opens the recorder, to read `referenceText` aloud or else to answer
 * freely. A day's recordings share one attempt, so that feedback can show the previous scores.
 */
export function useOpenRecorder(
  item: Schemas['ItemDetail'],
  questionId: string,
): (referenceText?: string) => void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return referenceText => {
    const openAttempt = selectOpenAttempts(store.getState()).find(
      attempt => attempt.revisionId === item.revisionId && isToday(attempt.startedAt),
    );
    const attemptId =
      openAttempt?.id ?? store.dispatch(startAttempt({item, mode: 'practice'})).payload.attemptId;
    navigation.navigate('RecordAnswer', {attemptId, questionId, referenceText});
  };
}
