import {createSelector, createSlice} from '@reduxjs/toolkit';
import {v5} from 'uuid';

import type {Schemas} from '../api/types';
import {
  addChangeStamp,
  createUnsentRecord,
  mergeServerRecords,
  receiveCardStates,
  type SyncedRecord,
} from './syncedRecord';

/** Routes and card progress use this in place of an item id. */
export const SAVED_WORDS_DECK_ID = 'saved-words';

const CARD_ID_NAMESPACE = '5f0c8a52-6f0b-4c57-9d53-2b1f7a9e4c10';
// The API's limits, in code points.
const MAX_WORD_LENGTH = 80;
const MAX_SENTENCE_LENGTH = 500;

export type SavedWord = SyncedRecord & Schemas['SavedWordView'];

type SavedWordsState = Record<string, SavedWord>;

const initialState: SavedWordsState = {};

/** The id derives from the word, so two phones that save one word create one card. */
export function getSavedWordId(word: string): string {
  return v5(word.toLowerCase(), CARD_ID_NAMESPACE);
}

function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Saved words by card id. `syncQueueSlice` queues each change for sending. */
export const savedWordsSlice = createSlice({
  name: 'savedWords',
  initialState,
  reducers: create => ({
    /**
     * If `entry` is null, the server supplies it when the word is sent. With `cardId`, it replaces
     * the sense of that card, which keeps its box.
     */
    saveWord: create.preparedReducer(
      addChangeStamp<Pick<SavedWord, 'word' | 'sentence' | 'entry'> & {cardId?: string}>,
      (words, {payload: {word, sentence, entry, ...stamp}}) => {
        const cardId = stamp.cardId ?? getSavedWordId(entry?.word ?? word);
        words[cardId] = {
          ...createUnsentRecord({...stamp, cardId}, words[cardId]),
          word: truncateText(word, MAX_WORD_LENGTH),
          sentence: truncateText(sentence, MAX_SENTENCE_LENGTH),
          entry,
          isRemoved: false,
        };
      },
    ),

    removeWord: create.preparedReducer(addChangeStamp<{cardId: string}>, (words, {payload}) => {
      const word = words[payload.cardId];
      if (word !== undefined) {
        Object.assign(word, createUnsentRecord(payload, word), {isRemoved: true});
      }
    }),
  }),
  extraReducers: builder => {
    builder.addCase(receiveCardStates, (words, {payload}) => {
      const serverRecords = payload.words.map(word => ({
        ...word,
        replacedChangeIds: [],
        isUnsent: false,
      }));
      mergeServerRecords(words, serverRecords, payload.upload?.words);
    });
  },
  selectors: {
    /** Newest first. */
    selectSavedWords: createSelector([(words: SavedWordsState) => words], words =>
      Object.values(words)
        .filter(word => !word.isRemoved)
        .sort((first, second) => Date.parse(second.changedAt) - Date.parse(first.changedAt)),
    ),
    selectSavedWord: (words, cardId: string) =>
      words[cardId]?.isRemoved ? undefined : words[cardId],
  },
});

export const {saveWord, removeWord} = savedWordsSlice.actions;
export const {selectSavedWords, selectSavedWord} = savedWordsSlice.selectors;
