import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {getReadingLimits} from '../../../audio/recordingLimits';
import {Button} from '../../../components/atoms/Button';
import {Column, Row} from '../../../components/atoms/Layout';
import {RecorderButton} from '../../../components/molecules/RecorderButton';
import {StatusPill} from '../../../components/molecules/StatusPill';
import type {SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import {RecorderPanel} from '../../../components/organisms/RecorderPanel';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useRecording} from '../../../hooks/useRecording';
import {useStoreValue} from '../../../hooks/useStoreValue';
import {saveRecording} from '../../../store/attemptsSlice';
import {useAppDispatch} from '../../../store/hooks';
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
  const {t} = useTranslation(['feedback', 'common']);
  const dispatch = useAppDispatch();
  const [responseId, setResponseId] = useState<string | null>(null);
  const recorder = useRecording({
    ...getReadingLimits(drill.sentence),
    onRecorded: recording => {
      const action = saveRecording({
        attemptId,
        questionId,
        recording,
        referenceText: drill.sentence,
      });
      setResponseId(dispatch(action).payload.responseId);
    },
  });
  const isIdle = useStoreValue(recorder, state => state.status === 'idle');
  const hasIssue = useStoreValue(recorder, state => state.issue !== null);
  const hasResult = responseId !== null && isIdle && !hasIssue;
  const nextLabel = t(drillIndex + 1 < drillCount ? 'drill.next' : 'drill.finish');
  const footer = (
    <Row gap="sm">
      <Column flex={1}>
        <RecorderButton
          recorder={recorder}
          variant={hasResult ? 'secondary' : 'primary'}
          startLabel={hasResult ? t('drill.again') : undefined}
        />
      </Column>
      {hasResult && (
        <Column flex={1}>
          <Button label={nextLabel} onPress={onNext} />
        </Column>
      )}
      {!hasResult && isIdle && (
        <Button variant="secondary" label={t('common:actions.skip')} onPress={onNext} />
      )}
    </Row>
  );
  return (
    <StackScreen
      backIcon="close"
      title={t('drill.title')}
      actions={
        <StatusPill label={t('drill.position', {number: drillIndex + 1, total: drillCount})} />
      }
      progress={(drillIndex + 1) / drillCount}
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
