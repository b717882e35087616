import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Column, Row} from '../../../components/atoms/Layout';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {RecorderButton} from '../../../components/molecules/RecorderButton';
import {TrackErrorNotice} from '../../../components/molecules/TrackErrorNotice';
import {RecorderPanel} from '../../../components/organisms/RecorderPanel';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {formatQuestionPosition} from '../../../utils/formatSection';
import {type SpeakingTask, useSpeakingTask} from '../hooks/useSpeakingTask';
import {canRecordAgain, getPageTrack} from '../navigationRules';
import {useRunner} from '../RunnerContext';
import type {PageProps} from './pageProps';
import {RunnerPassage} from './RunnerPassage';
import {RunnerPlayer} from './RunnerPlayer';
import {RunnerTimer} from './RunnerTimer';
import {SpeakingPrompt} from './SpeakingPrompt';
import {ListeningStatus, RecordedStatus} from './SpeakingStatus';

/** A spoken answer. It is outside the pager, so that a swipe cannot end a recording. */
export function SpeakingPage({page, pages, navigation}: PageProps): ReactElement {
  const {section} = useRunner();
  const task = useSpeakingTask(page);
  const {recorder, prompt, response} = task;
  const isIdle = useStoreValue(recorder, state => state.status === 'idle');
  const isPromptPlaying = useStoreValue(prompt.playback, state => state.isPlaying);
  const isListening =
    isIdle && (task.isAwaitingAudio ? !prompt.hasFailed : isPromptPlaying && task.isRepeatTask);
  const pageTrack = getPageTrack(page);

  function renderStatus() {
    if (isListening) {
      return <ListeningStatus />;
    }
    return isIdle && response ? (
      <RecordedStatus recorder={recorder} response={response} />
    ) : (
      <RecorderPanel recorder={recorder} />
    );
  }

  return (
    <StackScreen
      surface="hero"
      backIcon="close"
      title={formatQuestionPosition(page.question, section)}
      actions={<RunnerTimer />}
      progress={(page.pageIndex + 1) / pages.length}
      footer={
        isIdle ? (
          <IdleActions task={task} navigation={navigation} isListening={isListening} />
        ) : (
          <RecorderButton recorder={recorder} />
        )
      }
    >
      {/* The source material gives way to the timer once the task starts. */}
      {isIdle && pageTrack && <RunnerPlayer pageTrack={pageTrack} />}
      {isIdle && <RunnerPassage page={page} />}
      <SpeakingPrompt page={page} navigation={navigation} task={task} isIdle={isIdle} />
      {prompt.hasFailed && isIdle && <TrackErrorNotice onRetry={prompt.retry} />}
      {renderStatus()}
      <PlaybackView playback={prompt.playback} isLazy />
    </StackScreen>
  );
}

type IdleActionsProps = Pick<PageProps, 'navigation'> & {task: SpeakingTask; isListening: boolean};

function IdleActions({task, navigation, isListening}: IdleActionsProps) {
  const {t} = useTranslation(['tests', 'common']);
  const {session} = useRunner();
  const {recorder, prompt, response, isRepeatTask} = task;
  const startsWithPrompt = isRepeatTask && session.mode === 'practice';
  if (response) {
    return (
      <ButtonRow>
        {canRecordAgain(session, response) && (
          <Button
            variant="secondary"
            label={t('speaking.recordAgain')}
            isDisabled={isListening}
            onPress={startsWithPrompt ? prompt.playback.play : recorder.startRecording}
          />
        )}
        <Button label={navigation.nextLabel} onPress={navigation.requestNextPage} />
      </ButtonRow>
    );
  }
  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        label={t('common:actions.skip')}
        onPress={navigation.requestNextPage}
      />
      <Column flex={1}>
        {startsWithPrompt ? (
          <Button
            icon={Volume2}
            label={t('speaking.playSentence')}
            isDisabled={isListening}
            onPress={prompt.playback.play}
          />
        ) : (
          <RecorderButton recorder={recorder} isDisabled={isListening} />
        )}
      </Column>
    </Row>
  );
}
