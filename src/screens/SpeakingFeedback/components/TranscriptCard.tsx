import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {PlayButton} from '../../../components/molecules/PlayButton';
import {FeedbackCard} from '../../../components/organisms/feedback/FeedbackCard';
import type {SpokenWord} from '../../../components/organisms/feedback/spokenWords';
import type {MediaUri} from '../../../hooks/useMediaUri';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {formatTimer} from '../../../utils/formatDuration';
import {TranscriptText} from './TranscriptText';
import {WordSheet} from './WordSheet';

export type TranscriptCardProps = {
  feedback: Schemas['SpeakingFeedback'];
  recording: MediaUri;
  /** Whether a corrected transcript is being scored. */
  isRescoring: boolean;
  onEdit: () => void;
};

export function TranscriptCard({
  feedback,
  recording,
  isRescoring,
  onEdit,
}: TranscriptCardProps): ReactElement {
  const {t} = useTranslation('feedback');
  const [selectedWord, setSelectedWord] = useState<SpokenWord | null>(null);
  const {isVeryNarrow} = useWindowClass();
  const isReference = feedback.transcriptSource === 'reference';
  const isConfirmed = feedback.transcriptSource === 'confirmed';
  const editIcon = isVeryNarrow ? undefined : Pencil;
  const actions = (
    <>
      {!isReference && (
        <Button
          variant="secondary"
          size="small"
          icon={isConfirmed ? Check : editIcon}
          label={t(isConfirmed ? 'transcript.confirmed' : 'transcript.fix')}
          aria-label={isConfirmed ? t('transcript.editConfirmed') : undefined}
          isLoading={isRescoring}
          onPress={onEdit}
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
    </FeedbackCard>
  );
}
