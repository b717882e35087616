import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {getReadingLimits} from '../../../audio/recordingLimits';
import {StatusPill} from '../../../components/molecules/StatusPill';
import type {SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import {RecorderPanel} from '../../../components/organisms/RecorderPanel';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useRecording} from '../../../hooks/useRecording';
import {useScrollToRecorderIssue} from '../../../hooks/useScrollToRecorderIssue';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {saveRecording} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
import {DrillActions} from './DrillActions';
import {DrillCard} from './DrillCard';
import {DrillResult} from './DrillResult';

type DrillStepProps = {
  attemptId: string;
  questionId: string;
  drill: Schemas['PronunciationDrill'];
  /** The flagged word in the answer that the drill comes from. */
  originalWord: SpokenWord | undefined;
  drillIndex: number;
  drillCount: number;
  onNext: () => void;
};

export function DrillStep({
  attemptId,
  questionId,
  drill,
  originalWord,
  drillIndex,
  drillCount,
  onNext,
}: DrillStepProps): ReactElement {
  const {t} = useTranslation('feedback');
  const dispatch = useAppDispatch();
  const referenceText = drill.sentence;
  const [responseId, setResponseId] = useState<string | null>(null);
  const recorder = useRecording({
    ...getReadingLimits(referenceText),
    onRecorded: recording => {
      const action = saveRecording({attemptId, questionId, recording, referenceText});
      setResponseId(dispatch(action).payload.responseId);
    },
  });
  const scrollRef = useScrollToRecorderIssue(recorder);
  const isIdle = useStoreValue(recorder, state => state.status === 'idle');
  const hasIssue = useStoreValue(recorder, state => state.issue !== null);
  const hasResult = responseId !== null && isIdle && !hasIssue;
  const footer = (
    <DrillActions
      recorder={recorder}
      hasResult={hasResult}
      isLast={drillIndex === drillCount - 1}
      onNext={onNext}
    />
  );
  return (
    <StackScreen
      backIcon="close"
      title={t('drill.title')}
      actions={
        <StatusPill label={t('drill.position', {number: drillIndex + 1, total: drillCount})} />
      }
      progress={(drillIndex + 1) / drillCount}
      scrollRef={scrollRef}
      footer={footer}
    >
      {hasResult && (
        <DrillResult
          attemptId={attemptId}
          responseId={responseId}
          text={drill.word}
          previousScore={originalWord?.score ?? null}
        />
      )}
      <DrillCard drill={drill} originalWord={originalWord} isRecording={!isIdle} />
      {!hasResult && <RecorderPanel recorder={recorder} />}
    </StackScreen>
  );
}
