import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEvaluation} from '../../../api/evaluations';
import {Card} from '../../../components/atoms/Card';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Column, Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {ScoreRing} from '../../../components/molecules/ScoreRing';
import {EvaluationStatusView} from '../../../components/organisms/feedback/EvaluationStatusView';
import {ScoreChange} from '../../../components/organisms/feedback/ScoreChange';
import {findWeakestOccurrence} from '../../../components/organisms/feedback/spokenWords';
import {UnscorableState} from '../../../components/organisms/feedback/UnscorableState';
import {WordAudioButtons} from '../../../components/organisms/feedback/WordAudioButtons';
import {useRecordingUri} from '../../../hooks/useRecordingUri';

type DrillResultProps = {
  attemptId: string;
  responseId: string;
  text: string;
  previousScore: number | null;
};

export function DrillResult({text, previousScore, ...response}: DrillResultProps): ReactElement {
  const {t} = useTranslation('feedback');
  const state = useEvaluation(response);
  const {evaluation} = state;
  const recording = useRecordingUri(response, evaluation?.recording);
  if (evaluation?.status !== 'done') {
    return <EvaluationStatusView {...response} state={state} kind="speaking" isCompact />;
  }
  const word = findWeakestOccurrence(evaluation.speaking?.words ?? [], text);
  if (word === undefined) {
    return (
      <Card>
        <UnscorableState reason={evaluation.unscorableReason ?? 'different_text'} />
      </Card>
    );
  }
  const isClear = word.status === 'clear';
  const advice = word.weakestPhoneme?.summary ?? t(`word.explanation.${word.status}`);
  return (
    <HeroCard padding="lg">
      <Row gap="lg">
        <ScoreRing
          value={word.score}
          max={100}
          label={t('drill.wordScore')}
          isLabelHidden
          tone={isClear ? undefined : 'warning'}
        />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="heading">
            {t(isClear ? 'drill.clear.title' : 'drill.unclear.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isClear ? t('drill.clear.message') : advice}
          </Text>
          {previousScore !== null && word.score !== null && (
            <Row wrap gap="sm">
              <Text variant="labelSmall">{t('score.previous', {score: previousScore})}</Text>
              <ScoreChange change={word.score - previousScore} />
            </Row>
          )}
        </Column>
      </Row>
      <WordAudioButtons word={word} recording={recording} size="medium" />
    </HeroCard>
  );
}
