import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {StoredState} from './migrations';

interface SessionState {
  userId: string | null;
}

const initialState: SessionState = {userId: null};

/** Adds stored fields to the named slices, at start-up and at sign-in. */
export const restoreSlices = createAction<StoredState>('store/restoreSlices');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUserId: (_session, {payload: userId}: PayloadAction<string>) => ({userId}),
    /** Also unloads the account slices. Their stored rows stay for the account's next sign-in. */
    clearSession: () => initialState,
  },
  selectors: {
    selectUserId: session => session.userId,
    selectIsSignedIn: session => session.userId !== null,
  },
});

export const {setUserId, clearSession} = sessionSlice.actions;
export const {selectUserId, selectIsSignedIn} = sessionSlice.selectors;
