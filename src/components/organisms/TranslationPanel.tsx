import type {ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {BottomSheet} from './BottomSheet';
import {AddWordButton} from './words/AddWordButton';
import {CardDetails} from './words/CardDetails';
import {WordHeader} from './words/WordHeader';

export interface WordSelection {
  entry: Schemas['LexiconEntryView'];
  /** The sentence in which the learner tapped the word. */
  sentence: string;
}

interface TranslationPanelProps {
  /** Null hides the panel. */
  selection: WordSelection | null;
  onClose: () => void;
}

export function TranslationPanel({selection, onClose}: TranslationPanelProps): ReactElement | null {
  if (selection === null) {
    return null;
  }
  const {entry, sentence} = selection;
  return (
    <BottomSheet
      isVisible
      title={entry.word}
      header={<WordHeader entry={entry} />}
      footer={<AddWordButton word={entry.word} sentence={sentence} entry={entry} />}
      onClose={onClose}
    >
      <CardDetails entry={entry} translationTone="reading" />
    </BottomSheet>
  );
}
