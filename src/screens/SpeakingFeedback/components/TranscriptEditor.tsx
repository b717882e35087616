import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {useCorrectTranscript} from '../../../api/evaluationMutations';
import {Button} from '../../../components/atoms/Button';
import {Row} from '../../../components/atoms/Layout';
import {Text} from '../../../components/atoms/Text';
import {FormTextField} from '../../../components/molecules/FormTextField';
import {Notice} from '../../../components/molecules/Notice';
import {PlaybackTime} from '../../../components/molecules/PlaybackTime';
import {PlaybackToggle} from '../../../components/molecules/PlaybackToggle';
import {PlaybackView} from '../../../components/molecules/PlaybackView';
import {PlaybackWaveform} from '../../../components/molecules/PlaybackWaveform';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import type {MediaUri} from '../../../hooks/useMediaUri';
import {usePlayback} from '../../../hooks/usePlayback';
import {getErrorMessage} from '../../../i18n/errorMessages';

const MAX_TRANSCRIPT_LENGTH = 4000;
const READING_HEIGHT_FRACTION = 0.26;
const EDITING_HEIGHT_FRACTION = 0.18;

type TranscriptEditorProps = {
  isVisible: boolean;
  responseId: string;
  initialTranscript: string;
  recording: MediaUri;
  durationMs: number;
  onClose: () => void;
};

/** Holds the draft outside the sheet, so closing the sheet loses no edit. */
export function TranscriptEditor({
  isVisible,
  responseId,
  initialTranscript,
  recording,
  durationMs,
  onClose,
}: TranscriptEditorProps): ReactElement {
  const {t} = useTranslation('feedback');
  const {height} = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const correction = useCorrectTranscript(responseId);
  const {control, handleSubmit} = useForm({defaultValues: {transcript: initialTranscript}});
  const submitTranscript = handleSubmit(({transcript}) =>
    correction.mutate(transcript.trim(), {onSuccess: onClose}),
  );
  const footer = (
    <>
      {correction.isError && <Notice tone="error" message={getErrorMessage(correction.error)} />}
      <Button
        label={t('correction.submit')}
        isLoading={correction.isPending}
        onPress={submitTranscript}
      />
    </>
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('transcript.fix')}
      footer={footer}
      onClose={onClose}
    >
      {!isKeyboardVisible && <Text color="textSecondary">{t('correction.instructions')}</Text>}
      <RecordingPlayer recording={recording} durationMs={durationMs} />
      <FormTextField
        control={control}
        name="transcript"
        rules={{validate: text => /[a-z0-9]/i.test(text) || t('correction.empty')}}
        label={t('correction.field')}
        multiline
        // A bounded field scrolls itself, which keeps the caret above the keyboard.
        style={{
          minHeight: 0,
          height: height * (isKeyboardVisible ? EDITING_HEIGHT_FRACTION : READING_HEIGHT_FRACTION),
        }}
        autoCorrect={false}
        spellCheck={false}
        maxLength={MAX_TRANSCRIPT_LENGTH}
      />
    </BottomSheet>
  );
}

function RecordingPlayer({
  recording,
  durationMs,
}: Pick<TranscriptEditorProps, 'recording' | 'durationMs'>) {
  const playback = usePlayback({...recording, durationMs});
  return (
    <Row gap="md">
      <PlaybackToggle playback={playback} variant="inverse" />
      <PlaybackWaveform playback={playback} />
      <PlaybackTime playback={playback} />
      <PlaybackView playback={playback} />
    </Row>
  );
}
