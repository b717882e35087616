import {useEffect, useState} from 'react';

import type {Schemas} from '../../../api/types';
import type {Recorder} from '../../../audio/Recorder';
import {getQuestionLimits, getReadingLimits} from '../../../audio/recordingLimits';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
import {useRecording} from '../../../hooks/useRecording';
import type {RootParamList} from '../../../navigation/types';
import {saveRecording} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';

type AnswerRecorderState = {
  recorder: Recorder;
  /** An interrupted recording is saved, and the learner chooses whether to use it. */
  hasInterruptedRecording: boolean;
  openFeedback: () => void;
};

/** Saves each recording as a new response, and opens the feedback of a complete one. */
export function useAnswerRecorder(
  target: RootParamList['RecordAnswer'],
  question: Schemas['QuestionView'],
): AnswerRecorderState {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [savedResponse, setSavedResponse] = useState<{id: string; isInterrupted: boolean} | null>(
    null,
  );
  const limits = target.referenceText
    ? getReadingLimits(target.referenceText)
    : {...getQuestionLimits(question), prepSeconds: question.prepSec};

  const recorder = useRecording({
    ...limits,
    onRecorded: (recording, {isInterrupted}) => {
      const {responseId} = dispatch(saveRecording({...target, recording})).payload;
      setSavedResponse({id: responseId, isInterrupted});
    },
  });

  const openFeedback = useLatestCallback(() => {
    if (savedResponse !== null) {
      const openScreen = target.isRerecording ? navigation.popTo : navigation.replace;
      openScreen('SpeakingFeedback', {attemptId: target.attemptId, responseId: savedResponse.id});
    }
  });

  useEffect(() => {
    if (savedResponse?.isInterrupted === false) {
      openFeedback();
    }
  }, [openFeedback, savedResponse]);

  return {recorder, hasInterruptedRecording: savedResponse?.isInterrupted ?? false, openFeedback};
}
