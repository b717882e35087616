import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {TextField} from '../../../components/molecules/TextField';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {useWindowClass} from '../../../hooks/useWindowClass';
import {formatTranscript, parseTranscript} from '../model/tracks';

const MAX_TRANSCRIPT_LENGTH = 30_000;

interface TranscriptSheetProps {
  isVisible: boolean;
  lines: Schemas['TrackLine'][];
  onChange: (lines: Schemas['TrackLine'][]) => void;
  onClose: () => void;
}

/** Edits a whole script as text. Text that was not applied is still there when it opens again. */
export function TranscriptSheet({
  isVisible,
  lines,
  onChange,
  onClose,
}: TranscriptSheetProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'track'});
  const {isShort} = useWindowClass();
  const [editedText, setEditedText] = useState<string | null>(null);

  function applyTranscript() {
    onChange(parseTranscript(editedText ?? '', lines));
    setEditedText(null);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('transcript')}
      onClose={onClose}
      footer={
        <Button
          label={t('useTranscript')}
          isDisabled={!editedText?.trim()}
          onPress={applyTranscript}
        />
      }
    >
      <TextField
        autoFocus={lines.length === 0}
        multiline
        isLabelHidden
        label={t('transcript')}
        placeholder={t('transcriptExample')}
        hint={t('transcriptHint')}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        style={isShort ? styles.shortInput : styles.input}
        value={editedText ?? formatTranscript(lines)}
        onChangeText={setEditedText}
      />
    </BottomSheet>
  );
}

// A fixed height keeps the cursor of a long transcript above the keyboard.
const styles = StyleSheet.create({input: {height: 240}, shortInput: {height: 140}});
