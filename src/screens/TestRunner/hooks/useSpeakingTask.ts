import {useEffect} from 'react';

import type {Recorder} from '../../../audio/Recorder';
import {getQuestionLimits} from '../../../audio/recordingLimits';
import {useRecording} from '../../../hooks/useRecording';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {type TrackPlayback, useTrackPlayback} from '../../../hooks/useTrackPlayback';
import {saveRecording, selectLatestRecording} from '../../../store/attemptsSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {LocalResponse} from '../../../store/localAttempt';
import {finishTrack, markInterrupted} from '../../../store/runnerSlice';
import type {TestPage} from '../../../utils/testPages';
import {hasTrackEnded, isAwaitingTrack} from '../navigationRules';
import {useRunner} from '../RunnerContext';

/** TOEFL leaves this long between the sentence to repeat and the recording. */
const REPEAT_DELAY_SECONDS = 2;

export interface SpeakingTask {
  recorder: Recorder;
  /** The spoken question, or the sentence to repeat. */
  prompt: TrackPlayback;
  response: LocalResponse | undefined;
  isRepeatTask: boolean;
  /** Whether audio has yet to finish before the learner can answer. */
  isListening: boolean;
  /** Whether a call or a failure has stopped the prompt that a mock is waiting for. */
  isPromptInterrupted: boolean;
}

/** Runs a speaking question. A mock goes from its spoken prompt to the recording by itself. */
export function useSpeakingTask(page: TestPage): SpeakingTask {
  const runner = useRunner();
  const dispatch = useAppDispatch();
  const {attemptId, item, session} = runner;
  const {id: questionId, audio, prepSec, taskType} = page.question;
  const response = useAppSelector(state => selectLatestRecording(state, attemptId, questionId));
  const isMock = session.mode === 'mock';
  const isRepeatTask = taskType === 'listen_and_repeat';

  const recorder = useRecording({
    ...getQuestionLimits(page.question),
    prepSeconds: isRepeatTask ? REPEAT_DELAY_SECONDS : prepSec,
    onRecorded(recording, {isInterrupted}) {
      dispatch(saveRecording({attemptId, questionId, recording}));
      if (isInterrupted) {
        dispatch(markInterrupted({attemptId, questionId}));
      }
    },
  });

  const isAutomatic = isMock && response === undefined;
  const isAwaitingPart = isAwaitingTrack(runner, page);
  const isAwaitingPrompt = isAutomatic && audio !== null && !hasTrackEnded(runner, questionId);
  const prompt = useTrackPlayback({
    track: audio,
    media: item.media,
    source: {attemptId},
    autoPlay: isAwaitingPrompt && !isAwaitingPart,
    onEnd() {
      if (isMock) {
        dispatch(finishTrack({attemptId, trackId: questionId}));
      } else if (isRepeatTask) {
        recorder.startTask();
      }
    },
  });

  const isAwaitingAudio = isAwaitingPart || isAwaitingPrompt;
  // With a passage and no recording, only the learner knows when the reading is done.
  const isSelfPaced = page.part.passage !== null && page.part.audio === null;
  const shouldStart = isAutomatic && !isAwaitingAudio && !isSelfPaced;
  useEffect(() => {
    if (shouldStart) {
      recorder.startTask();
    }
  }, [recorder, shouldStart]);

  const isPromptPlaying = useStoreValue(prompt.playback, state => state.isPlaying);
  const isListening = isAwaitingAudio ? !prompt.hasFailed : isPromptPlaying && isRepeatTask;
  const isPromptPaused = useStoreValue(
    prompt.playback,
    state => state.hasStarted && !state.isPlaying,
  );
  const isPromptInterrupted = isAwaitingPrompt && isPromptPaused && !prompt.hasFailed;
  return {recorder, prompt, response, isRepeatTask, isListening, isPromptInterrupted};
}
