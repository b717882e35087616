import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {reviewCard} from './cardProgressSlice';
import {formatLocalDate} from './localAttempt';
import {receiveCardStates} from './syncedRecord';

const MAX_RECENT_LOOKUP_COUNT = 20;

interface VocabularyState {
  /** The `since` of the next pull of card states. */
  pullCursor: number;
  /** Only a card's last review is sent, but every day of study counts for the streak. */
  unsentReviewDates: string[];
  /** Newest first. */
  recentLookups: string[];
}

const initialState: VocabularyState = {pullCursor: 0, unsentReviewDates: [], recentLookups: []};

export const vocabularySlice = createSlice({
  name: 'vocabulary',
  initialState,
  reducers: {
    addRecentLookup(state, {payload: word}: PayloadAction<string>) {
      state.recentLookups = [...new Set([word, ...state.recentLookups])].slice(
        0,
        MAX_RECENT_LOOKUP_COUNT,
      );
    },
    clearRecentLookups(state) {
      state.recentLookups = [];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(reviewCard, (state, {payload}) => {
        const localDate = formatLocalDate(payload.changedAt);
        state.unsentReviewDates = [...new Set([...state.unsentReviewDates, localDate])];
      })
      .addCase(receiveCardStates, (state, {payload: {nextSince = 0, upload}}) => {
        state.pullCursor = Math.max(state.pullCursor, nextSince);
        state.unsentReviewDates = state.unsentReviewDates.filter(
          date => !upload?.reviewDates.includes(date),
        );
      });
  },
  selectors: {selectRecentLookups: state => state.recentLookups},
});

export const {addRecentLookup, clearRecentLookups} = vocabularySlice.actions;
export const {selectRecentLookups} = vocabularySlice.selectors;
