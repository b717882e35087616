import type {Schemas} from '../api/types';
import type {CardProgress} from '../store/cardProgressSlice';
import {SAVED_WORDS_DECK_ID, type SavedWord} from '../store/savedWordsSlice';

export type LexiconEntry = Schemas['LexiconEntryView'];

export interface WordCard {
  id: string;
  deckId: string;
  entry: LexiconEntry;
  clipId: string | null;
  /** The sentence that a saved word came from. */
  sentence?: string;
}

export function listDeckCards(deck: Schemas['ItemDetail']): WordCard[] {
  const entriesByKey = new Map(deck.lexicon.map(entry => [entry.key, entry]));
  return deck.cards.flatMap(({id, lexiconKey, clipId}) => {
    const entry = entriesByKey.get(lexiconKey);
    return entry ? [{id, deckId: deck.id, entry, clipId}] : [];
  });
}

export function createSavedWordCard({cardId, word, sentence, entry}: SavedWord): WordCard {
  return {
    id: cardId,
    deckId: SAVED_WORDS_DECK_ID,
    entry: entry ?? createEmptyEntry(word),
    clipId: null,
    sentence,
  };
}

/** Stands for a word whose definition is not known. */
export function createEmptyEntry(word: string): LexiconEntry {
  return {
    key: '',
    word,
    partOfSpeech: null,
    ipa: null,
    definition: '',
    examples: [],
    translations: {zh: '', hi: '', es: '', ar: '', ko: ''},
    forms: [word.toLowerCase()],
  };
}

/** An example with line breaks has one turn of a conversation on each line. */
export function isDialogue(example: string): boolean {
  return example.includes('\n');
}

export function isCardDue(progress: CardProgress | undefined, now: Date): boolean {
  return progress?.dueAt != null && Date.parse(progress.dueAt) <= now.getTime();
}
