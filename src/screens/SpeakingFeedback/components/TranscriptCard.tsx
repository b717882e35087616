import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import type {SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import type {MediaUri} from '../../../hooks/useMediaUri';
import {formatTimer} from '../../../utils/formatDuration';
import {TranscriptEditor} from './TranscriptEditor';
import {TranscriptText} from './TranscriptText';
import {WordSheet} from './WordSheet';

type TranscriptCardProps = {
  evaluation: Schemas['EvaluationView'];
  feedback: Schemas['SpeakingFeedback'];
  recording: MediaUri;
};

export function TranscriptCard({
  evaluation,
  feedback,
  recording,
}: TranscriptCardProps): ReactElement {
  const {t} = useTranslation('feedback');
  const [selectedWord, setSelectedWord] = useState<SpokenWord | null>(null);
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const isReference = feedback.transcriptSource === 'reference';
  const isConfirmed = feedback.transcriptSource === 'confirmed';
  const actions = (
    <>
      {!isReference && (
        <Button
          variant="secondary"
          size="small"
          icon={isConfirmed ? Check : Pencil}
          label={t(isConfirmed ? 'transcript.confirmed' : 'transcript.fix')}
          aria-label={isConfirmed ? t('transcript.editConfirmed') : undefined}
          isLoading={evaluation.status === 'pending'}
          onPress={() => setIsEditorVisible(true)}
        />
      )}
      <PlayButton
        {...recording}
        label={t('transcript.play')}
        text={formatTimer(feedback.durationMs / 1000)}
      />
    </>
  );
  return (
    <FeedbackCard
      title={t(isReference ? 'transcript.referenceTitle' : 'transcript.title')}
      actions={actions}
    >
      <TranscriptText words={feedback.words} onSelect={setSelectedWord} />
      {selectedWord && (
        <WordSheet
          word={selectedWord}
          transcript={feedback.words}
          recording={recording}
          onClose={() => setSelectedWord(null)}
        />
      )}
      <TranscriptEditor
        isVisible={isEditorVisible}
        responseId={evaluation.responseId}
        initialTranscript={evaluation.correctedTranscript ?? feedback.transcript}
        recording={recording}
        durationMs={feedback.durationMs}
        onClose={() => setIsEditorVisible(false)}
      />
    </FeedbackCard>
  );
}
