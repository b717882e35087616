import type {ReactElement} from 'react';

import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {saveWord, selectSavedWord} from '../../../store/savedWordsSlice';
import {SenseSheet} from './SenseSheet';

type SavedSenseSheetProps = {cardId: string; onClose: () => void};

/** Changes the sense of a saved word. Its sentence and its box stay. */
export function SavedSenseSheet({cardId, onClose}: SavedSenseSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const savedWord = useAppSelector(state => selectSavedWord(state, cardId));
  if (savedWord === undefined) {
    return null;
  }
  const {word, sentence} = savedWord;
  return (
    <SenseSheet
      word={word}
      sentence={sentence}
      entry={savedWord.entry}
      onSelect={entry => dispatch(saveWord({cardId, word, sentence, entry}))}
      onClose={onClose}
    />
  );
}
