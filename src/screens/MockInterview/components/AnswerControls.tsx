import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import type {Recorder} from '../../../audio/Recorder';
import {getQuestionLimits} from '../../../audio/recordingLimits';
import {getRecordingTask} from '../../../audio/recordingTask';
import {Button} from '../../../components/atoms/Button';
import type {IconComponent} from '../../../components/atoms/Icon';
import {IconButton} from '../../../components/atoms/IconButton';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {LevelMeter} from '../../../components/molecules/LevelMeter';
import {MicrophoneButton} from '../../../components/molecules/MicrophoneButton';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {RecorderNotice} from '../../../components/molecules/RecorderNotice';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {DiscardRecordingDialog} from '../../../components/organisms/DiscardRecordingDialog';
import {TrackPlayer} from '../../../components/organisms/TrackPlayer';
import {useRecording} from '../../../hooks/useRecording';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {saveRecording} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {formatTimer} from '../../../utils/formatDuration';
import {useInterviewerVoice} from '../hooks/useInterviewerVoice';

type AnswerControlsProps = {
  attemptId: string;
  question: Schemas['QuestionView'];
  followUpIndex: number | undefined;
  media: Schemas['MediaLink'][];
};

/** Asks one question or follow-up aloud and records its answer. */
export function AnswerControls(props: AnswerControlsProps): ReactElement {
  const {attemptId, question, followUpIndex, media} = props;
  const {t} = useTranslation('interviews');
  const dispatch = useAppDispatch();
  const {text, audio: track} = getRecordingTask(question, {followUpIndex});
  const {playback, repeatQuestion} = useInterviewerVoice(text, {track, media, source: {attemptId}});
  const recorder = useRecording({
    ...getQuestionLimits(question),
    onRecorded: recording =>
      dispatch(saveRecording({attemptId, questionId: question.id, followUpIndex, recording})),
  });
  const isRecording = useStoreValue(recorder, state => state.status === 'recording');
  return (
    <>
      <RecorderNotice recorder={recorder} />
      <Row gap="sm">
        <Column flex={1} align="center">
          {isRecording ? (
            <LevelMeter recorder={recorder} height={40} />
          ) : (
            <SampleButton {...props} />
          )}
        </Column>
        <MicrophoneButton recorder={recorder} startLabel={t('mock.record')} />
        <Column flex={1} align="center">
          {isRecording ? (
            <RemainingTime recorder={recorder} />
          ) : (
            <SideButton icon={RotateCcw} label={t('mock.repeat')} onPress={repeatQuestion} />
          )}
        </Column>
      </Row>
      <PlaybackView playback={playback} />
      <DiscardRecordingDialog recorder={recorder} />
    </>
  );
}

function SideButton(props: {icon: IconComponent; label: string; onPress: () => void}) {
  const {isNarrow} = useWindowClass();
  return isNarrow ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} variant="secondary" size="small" />
  );
}

function SampleButton({attemptId, question, media}: AnswerControlsProps) {
  const {t} = useTranslation('interviews');
  const [isVisible, setIsVisible] = useState(false);
  if (question.sampleAnswer === null) {
    return null;
  }
  return (
    <>
      <SideButton icon={Lightbulb} label={t('mock.sample')} onPress={() => setIsVisible(true)} />
      <BottomSheet
        isVisible={isVisible}
        title={t('sampleAnswer')}
        onClose={() => setIsVisible(false)}
      >
        <Text variant="passage">{question.sampleAnswer}</Text>
        <Text variant="caption" color="textSecondary">
          {t('sampleNote')}
        </Text>
        {question.sampleAudio && (
          <TrackPlayer
            track={question.sampleAudio}
            media={media}
            source={{attemptId}}
            script="none"
          />
        )}
      </BottomSheet>
    </>
  );
}

function RemainingTime({recorder}: {recorder: Recorder}) {
  const {t} = useTranslation('audio');
  const remainingSeconds = useStoreValue(recorder, ({maxSeconds, meter}) =>
    Math.ceil(maxSeconds - meter.elapsedMs / 1000),
  );
  return (
    <Column accessible role="timer" align="center">
      <Text variant="heading">{formatTimer(remainingSeconds)}</Text>
      <Text variant="caption" color="error">
        {t('recorder.status.recording')}
      </Text>
    </Column>
  );
}
