import Captions from 'lucide-react-native/icons/captions';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiClient} from '../../../api/client';
import type {Schemas} from '../../../api/types';
import {ButtonRow} from '../../../components/molecules/ButtonRow';
import {Dialog} from '../../../components/organisms/Dialog';
import {TranscriptSheet} from '../components/TranscriptSheet';
import {SourceButton} from '../fields/FormButtons';
import {UploadControl} from '../fields/UploadControl';
import {useFileUpload} from '../hooks/useFileUpload';

type Line = Schemas['TrackLine'];

interface ScriptSourcesProps {
  lines: Line[];
  onChange: (lines: Line[]) => void;
}

/** The two ways to set a whole script: as text, or from a subtitle file. */
export function ScriptSources({lines, onChange}: ScriptSourcesProps): ReactElement {
  const {t} = useTranslation('editor', {keyPrefix: 'track'});
  const api = useApiClient();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [importedLines, setImportedLines] = useState<Line[] | null>(null);
  const hasScript = lines.length > 0;
  const upload = useFileUpload(
    'document',
    options => api.upload('/editor/imports/subtitles', options),
    subtitles => (hasScript ? setImportedLines(subtitles.lines) : onChange(subtitles.lines)),
  );

  return (
    <>
      <UploadControl upload={upload}>
        <ButtonRow>
          <SourceButton
            icon={hasScript ? Pencil : ClipboardPaste}
            label={t(hasScript ? 'editText' : 'paste')}
            onPress={() => setIsSheetVisible(true)}
          />
          <SourceButton icon={Captions} label={t('import')} onPress={upload.pickFile} />
        </ButtonRow>
      </UploadControl>
      <TranscriptSheet
        isVisible={isSheetVisible}
        lines={lines}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
      {importedLines && (
        <Dialog
          isVisible
          icon={Captions}
          title={t('replaceTitle')}
          message={t('replaceMessage', {count: importedLines.length})}
          confirmLabel={t('replaceScript')}
          onConfirm={() => {
            setImportedLines(null);
            onChange(importedLines);
          }}
          onCancel={() => setImportedLines(null)}
        />
      )}
    </>
  );
}
