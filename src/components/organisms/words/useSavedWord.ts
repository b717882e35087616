import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {RootState} from '../../../store/rootReducer';
import {
  getSavedWordId,
  removeWord,
  type SavedWord,
  saveWord,
  selectSavedWord,
} from '../../../store/savedWordsSlice';
import type {LexiconEntry} from '../../../utils/wordCards';
import {isSameSense} from './senses';

export interface WordSource {
  /** Can be an inflected form. */
  word: string;
  sentence: string;
  entry: LexiconEntry | null;
}

interface SavedWordState {
  /** `otherSense`: the word is saved, but not with `entry`. */
  status: 'unsaved' | 'saved' | 'otherSense';
  /** Replaces the sense and the sentence of a word that is already saved. */
  saveSense: () => void;
  removeCard: () => void;
}

/** A word that is saved before its lookup ends is stored under its inflected form. */
function findSavedWord(state: RootState, {word, entry}: WordSource): SavedWord | undefined {
  const inflectedWord = selectSavedWord(state, getSavedWordId(word));
  if (entry === null) {
    return inflectedWord;
  }
  // "Saw", the tool, is not a form of "see".
  const isSameWord = (inflectedWord?.entry ?? entry).word === entry.word;
  return (
    selectSavedWord(state, getSavedWordId(entry.word)) ?? (isSameWord ? inflectedWord : undefined)
  );
}

export function useSavedWord(source: WordSource): SavedWordState {
  const dispatch = useAppDispatch();
  const savedWord = useAppSelector(state => findSavedWord(state, source));
  const isOtherSense =
    savedWord?.entry && source.entry && !isSameSense(savedWord.entry, source.entry);
  const savedStatus = isOtherSense ? 'otherSense' : 'saved';
  return {
    status: savedWord ? savedStatus : 'unsaved',
    saveSense: () => dispatch(saveWord({...source, cardId: savedWord?.cardId})),
    removeCard: () => savedWord && dispatch(removeWord({cardId: savedWord.cardId})),
  };
}
