import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';
import {FIRST_BOX, type Rating, scheduleCard} from './cardSchedule';
import {SAVED_WORDS_DECK_ID} from './savedWordsSlice';
import {
  addChangeStamp,
  createUnsentRecord,
  mergeServerRecords,
  receiveCardStates,
  type SyncedRecord,
} from './syncedRecord';

export type CardProgress = SyncedRecord &
  Schemas['CardProgressChange'] & {
    deckId: string;
    /** Set while an editor has taken the card out of its deck. */
    isWithdrawn?: boolean;
  };

export type CardProgressState = Record<string, CardProgress>;

const UNREVIEWED_STATE = {
  box: null,
  dueAt: null,
  changedAt: new Date(0).toISOString(),
  usesServerClock: true,
};

const initialState: CardProgressState = {};

/** Progress by card id. `syncQueueSlice` queues each review and undo for sending. */
export const cardProgressSlice = createSlice({
  name: 'cardProgress',
  initialState,
  reducers: create => ({
    reviewCard: create.preparedReducer(
      addChangeStamp<{cardId: string; deckId: string; rating: Rating}>,
      (progress, {payload}) => {
        const current = progress[payload.cardId];
        progress[payload.cardId] = {
          ...createUnsentRecord(payload, current),
          ...scheduleCard(current?.box ?? FIRST_BOX, payload.rating, payload.changedAt),
          deckId: payload.deckId,
          usesServerClock: false,
        };
      },
    ),

    /** `previous` keeps its `changedAt`, so it cannot displace another phone's later review. */
    undoReview: create.preparedReducer(
      addChangeStamp<{cardId: string; previous: CardProgress | undefined}>,
      (progress, {payload}) => {
        const current = progress[payload.cardId];
        const {box, dueAt, changedAt, usesServerClock} = payload.previous ?? UNREVIEWED_STATE;
        if (current !== undefined) {
          const record = createUnsentRecord({...payload, changedAt}, current);
          Object.assign(current, record, {box, dueAt, usesServerClock});
        }
      },
    ),

    setDeckCards: create.reducer(
      (progress, {payload}: PayloadAction<{deckId: string; cardIds: string[]}>) => {
        for (const card of Object.values(progress).filter(
          ({deckId}) => deckId === payload.deckId,
        )) {
          if (payload.cardIds.includes(card.cardId)) {
            delete card.isWithdrawn;
          } else {
            card.isWithdrawn = true;
          }
        }
      },
    ),
  }),
  extraReducers: builder => {
    builder.addCase(receiveCardStates, (progress, {payload: {cards, upload}}) => {
      const serverRecords = cards.map(card => ({
        ...card,
        deckId: card.deckId ?? SAVED_WORDS_DECK_ID,
        replacedChangeIds: [],
        usesServerClock: true,
        isUnsent: false,
      }));
      mergeServerRecords(progress, serverRecords, upload?.cards);
    });
  },
});

export const {reviewCard, undoReview, setDeckCards} = cardProgressSlice.actions;
export const selectCardProgress = cardProgressSlice.selectSlice;
