import Volume2 from 'lucide-react-native/icons/volume-2';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/atoms/Button';
import {Column, Row} from '../../../components/atoms/Layout';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {RecorderButton} from '../../../components/molecules/RecorderButton';
import {TrackErrorNotice} from '../../../components/molecules/TrackErrorNotice';
import {RecorderPanel} from '../../../components/organisms/RecorderPanel';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useScrollToRecorderIssue} from '../../../hooks/useScrollToRecorderIssue';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {useWindowClass} from '../../../hooks/useWindowClass';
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
  const windowClass = useWindowClass();
  const task = useSpeakingTask(page);
  const {recorder, prompt, response, isListening} = task;
  const status = useStoreValue(recorder, state => state.status);
  const isIdle = status === 'idle';
  const scrollRef = useScrollToRecorderIssue(recorder);

  const pageTrack = getPageTrack(page);
  const {setOverlay} = navigation;

  // A recording can start by itself, and must not do so behind a sheet or dialog.
  useEffect(() => {
    if (status === 'recording') {
      setOverlay(null);
    }
  }, [setOverlay, status]);

  const panel = <RecorderPanel recorder={recorder} />;
  const idleStatus = response ? <RecordedStatus recorder={recorder} response={response} /> : panel;
  // On a short screen the timer would be scrolled out of view, so it moves into the footer.
  const activeFooter = (
    <>
      {windowClass.isShort && panel}
      <RecorderButton recorder={recorder} />
    </>
  );

  return (
    <StackScreen
      surface="hero"
      backIcon="close"
      title={formatQuestionPosition(page.question, section, windowClass)}
      actions={<RunnerTimer />}
      progress={(page.pageIndex + 1) / pages.length}
      scrollRef={scrollRef}
      footer={isIdle ? <IdleActions task={task} navigation={navigation} /> : activeFooter}
    >
      {/* The source material gives way to the timer once the task starts. */}
      {isIdle && pageTrack && <RunnerPlayer pageTrack={pageTrack} />}
      {isIdle && <RunnerPassage page={page} />}
      <SpeakingPrompt page={page} navigation={navigation} task={task} isIdle={isIdle} />
      {prompt.hasFailed && isIdle && <TrackErrorNotice onRetry={prompt.retry} />}
      {isIdle && (isListening ? <ListeningStatus /> : idleStatus)}
      {!isIdle && !windowClass.isShort && panel}
      <PlaybackView playback={prompt.playback} isLazy />
    </StackScreen>
  );
}

type IdleActionsProps = Pick<PageProps, 'navigation'> & {task: SpeakingTask};

function IdleActions({task, navigation}: IdleActionsProps) {
  const {t} = useTranslation(['tests', 'common']);
  const {session} = useRunner();
  const {recorder, prompt, response, isRepeatTask, isListening} = task;
  const startsWithPrompt = isRepeatTask && session.mode === 'practice';
  if (task.isPromptInterrupted) {
    return (
      <Button icon={Volume2} label={t('common:actions.resume')} onPress={prompt.playback.play} />
    );
  }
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
