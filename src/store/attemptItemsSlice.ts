import {createSlice} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';
import {importAttempt, removeAttempt, startAttempt} from './attemptsSlice';

const initialState: Record<string, Schemas['ItemDetail']> = {};

/** The content of each local attempt. It is a separate slice so that an answer never rewrites it. */
export const attemptItemsSlice = createSlice({
  name: 'attemptItems',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(startAttempt, (items, {payload}) => {
        items[payload.attemptId] = payload.item;
      })
      .addCase(importAttempt, (items, {payload}) => {
        items[payload.result.id] ??= payload.item;
      })
      .addCase(removeAttempt, (items, {payload}) => {
        delete items[payload.attemptId];
      });
  },
  selectors: {
    selectAttemptItem: (items, attemptId: string) => items[attemptId],
  },
});

export const {selectAttemptItem} = attemptItemsSlice.selectors;
