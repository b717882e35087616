import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/molecules/Notice';
import {SpeakButton} from '../../../components/molecules/SpeakButton';
import {AdviceCard} from '../../../components/organisms/feedback/AdviceCard';
import {ChecklistCard} from '../../../components/organisms/feedback/ChecklistCard';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import {MeasureBar} from '../../../components/organisms/feedback/MeasureBar';
import {RevisionCard} from '../../../components/organisms/feedback/RevisionCard';
import {ScoringMethod} from '../../../components/organisms/feedback/ScoringMethod';
import {SpeakingScoreCard} from '../../../components/organisms/feedback/SpeakingScoreCard';
import type {MediaUri} from '../../../hooks/useMediaUri';
import {CorrectionNotice} from './CorrectionNotice';
import {FlaggedWordsCard} from './FlaggedWordsCard';
import {PaceCard} from './PaceCard';
import {SampleAnswerCard} from './SampleAnswerCard';
import {TranscriptCard} from './TranscriptCard';
import {TranscriptEditor} from './TranscriptEditor';

type SpeakingReportProps = {
  evaluation: Schemas['EvaluationView'];
  feedback: Schemas['SpeakingFeedback'];
  recording: MediaUri;
  /** Set when polling for a transcript correction has timed out. */
  onCheckAgain?: () => void;
};

export function SpeakingReport({
  evaluation,
  feedback,
  recording,
  onCheckAgain,
}: SpeakingReportProps): ReactElement {
  const {t} = useTranslation('feedback');
  const {revision} = feedback;
  const coverage = (evaluation.coverage ?? []).map(({label, isCovered}) => ({
    text: label,
    isPassed: isCovered,
  }));
  return (
    <>
      <SpeakingScoreCard feedback={feedback} previousScores={evaluation.previousScores} />
      <CorrectionNotice status={evaluation.correctionStatus} onCheckAgain={onCheckAgain} />
      {feedback.relevance?.level === 'off_topic' && (
        <Notice tone="warning" title={t('offTopic.title')} message={t('offTopic.message')} />
      )}
      <TranscriptSection evaluation={evaluation} feedback={feedback} recording={recording} />
      <AdviceCard advice={feedback.advice} />
      {revision && (
        <RevisionCard
          title={t('revision.title.speaking')}
          revision={revision}
          actions={<SpeakButton text={revision.rephrase} label={t('revision.listen')} />}
        />
      )}
      <ChecklistCard title={t('coverage.title')} entries={coverage} />
      <PaceCard
        measures={feedback.measures}
        durationMs={feedback.durationMs}
        words={feedback.words}
      />
      <ContentMeasuresCard feedback={feedback} />
      {feedback.transcriptSource !== 'reference' && <SampleAnswerCard evaluation={evaluation} />}
      <ScoringMethod kind="speaking" />
    </>
  );
}

/** The transcript and its flagged words, both of which open the transcript editor. */
function TranscriptSection({evaluation, feedback, recording}: SpeakingReportProps) {
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const cardProps = {
    feedback,
    recording,
    isRescoring: evaluation.status === 'pending',
    onEdit: () => setIsEditorVisible(true),
  };
  return (
    <>
      <TranscriptCard {...cardProps} />
      <FlaggedWordsCard {...cardProps} />
      <TranscriptEditor
        isVisible={isEditorVisible}
        responseId={evaluation.responseId}
        initialTranscript={evaluation.correctedTranscript ?? feedback.transcript}
        recording={recording}
        durationMs={feedback.durationMs}
        onClose={() => setIsEditorVisible(false)}
      />
    </>
  );
}

function ContentMeasuresCard({
  feedback: {vocabulary, relevance},
}: Pick<SpeakingReportProps, 'feedback'>) {
  const {t} = useTranslation('feedback');
  if (vocabulary === null) {
    return null;
  }
  return (
    <FeedbackCard title={t('content.title')}>
      <MeasureBar
        label={t('measure.vocabulary')}
        valueText={String(vocabulary)}
        fraction={vocabulary / 100}
        tone="vocabulary"
      />
      {relevance && (
        <MeasureBar
          label={t('measure.relevance')}
          valueText={String(relevance.score)}
          fraction={relevance.score / 100}
          tone="speaking"
        />
      )}
    </FeedbackCard>
  );
}
