import Captions from 'lucide-react-native/icons/captions';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useApiClient} from '../../../api/client';
import {useAlignment} from '../../../api/editorMedia';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/atoms/Button';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {TextField} from '../../../components/molecules/TextField';
import {BottomSheet} from '../../../components/organisms/BottomSheet';
import {Dialog} from '../../../components/organisms/Dialog';
import {formatTimer} from '../../../utils/formatDuration';
import {joinDetails} from '../../../utils/joinDetails';
import {FormList} from '../fields/FormList';
import {FieldError} from '../fields/FormScreen';
import {UploadControl} from '../fields/UploadControl';
import {useFileUpload} from '../hooks/useFileUpload';
import {EMPTY_LINE} from '../model/emptyValues';
import {type Field, getField} from '../model/field';
import {applyAlignment, attachMedia, hasUntimedLines, parseTranscript} from '../model/tracks';
import {AlignmentStatus} from './AlignmentStatus';
import {TrackMedia} from './TrackMedia';

type Track = Schemas['Track'];
type Line = Schemas['TrackLine'];

const MAX_TRANSCRIPT_LENGTH = 30_000;

export function TrackForm({field}: {field: Field<Track>}): ReactElement {
  const {t} = useTranslation('editor');
  const track = field.value;
  // The track can be deleted while the job runs.
  const alignment = useAlignment((request, timedLines) =>
    field.updateValue(current => current && applyAlignment(current, request, timedLines)),
  );

  function changeTrack(newTrack: Track) {
    field.setValue(newTrack);
    if (newTrack.mediaKey && hasUntimedLines(newTrack)) {
      alignment.mutate({mediaKey: newTrack.mediaKey, lines: newTrack.lines});
    } else {
      alignment.reset();
    }
  }

  function describeLine({text, speaker, startMs, endMs}: Line) {
    const times =
      startMs === null || endMs === null
        ? t('track.untimed')
        : `${formatTimer(startMs / 1000)}–${formatTimer(endMs / 1000)}`;
    return {title: text, subtitle: joinDetails(speaker, times)};
  }

  return (
    <>
      <TrackMedia
        track={track}
        kind={field.path === 'video' ? 'video' : 'audio'}
        onUploaded={media => changeTrack(attachMedia(track, media))}
      />
      <FieldError field={getField(field, 'mediaKey')} />
      <FormList
        field={getField(field, 'lines')}
        name="lines"
        describeEntry={describeLine}
        onAdd={addLine => addLine(EMPTY_LINE)}
      >
        <ScriptSources
          hasScript={track.lines.length > 0}
          onChange={lines => changeTrack({...track, voices: {}, lines})}
        />
        <AlignmentStatus track={track} alignment={alignment} />
      </FormList>
    </>
  );
}

function ScriptSources({
  hasScript,
  onChange,
}: {
  hasScript: boolean;
  onChange: (lines: Line[]) => void;
}) {
  const {t} = useTranslation('editor', {keyPrefix: 'track'});
  const api = useApiClient();
  const [transcript, setTranscript] = useState('');
  const [isPasting, setIsPasting] = useState(false);
  const [importedLines, setImportedLines] = useState<Line[] | null>(null);
  const upload = useFileUpload(
    'document',
    options => api.upload('/editor/imports/subtitles', options),
    ({lines}) => (hasScript ? setImportedLines(lines) : onChange(lines)),
  );

  function replaceScript(lines: Line[]) {
    setIsPasting(false);
    setImportedLines(null);
    onChange(lines);
  }

  return (
    <UploadControl upload={upload}>
      <ButtonRow>
        <Button
          variant="soft"
          size="medium"
          icon={ClipboardPaste}
          label={t('paste')}
          onPress={() => setIsPasting(true)}
        />
        <Button
          variant="soft"
          size="medium"
          icon={Captions}
          label={t('import')}
          onPress={upload.pickFile}
        />
      </ButtonRow>
      <BottomSheet
        isVisible={isPasting}
        title={t('transcript')}
        onClose={() => setIsPasting(false)}
        footer={
          <Button
            label={t(hasScript ? 'replaceScript' : 'useTranscript')}
            isDisabled={transcript.trim() === ''}
            onPress={() => replaceScript(parseTranscript(transcript))}
          />
        }
      >
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label={t('transcript')}
          placeholder={t('transcriptExample')}
          hint={t('transcriptHint')}
          maxLength={MAX_TRANSCRIPT_LENGTH}
          style={styles.transcript}
          value={transcript}
          onChangeText={setTranscript}
        />
      </BottomSheet>
      {importedLines && (
        <Dialog
          isVisible
          icon={Captions}
          title={t('replaceTitle')}
          message={t('replaceMessage', {count: importedLines.length})}
          confirmLabel={t('replaceScript')}
          onConfirm={() => replaceScript(importedLines)}
          onCancel={() => setImportedLines(null)}
        />
      )}
    </UploadControl>
  );
}

// Without a limit, a long paste pushes the cursor under the keyboard.
const styles = StyleSheet.create({transcript: {maxHeight: 160}});
