import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';

import {attemptItemsSlice} from './attemptItemsSlice';
import {attemptsSlice} from './attemptsSlice';
import {cardProgressSlice} from './cardProgressSlice';
import {downloadsSlice} from './downloadsSlice';
import {editorDraftsSlice} from './editorDraftsSlice';
import {preferencesSlice} from './preferencesSlice';
import {runnerSlice} from './runnerSlice';
import {savedWordsSlice} from './savedWordsSlice';
import {clearSession, restoreSlices, sessionSlice} from './sessionSlice';
import {storageStatusSlice} from './storageStatusSlice';
import {syncQueueSlice} from './syncQueueSlice';
import {vocabularySlice} from './vocabularySlice';

/** Stored once for the phone. */
export const DEVICE_SLICES = [sessionSlice, preferencesSlice] as const;

/** Stored per account, and in memory only while that account is signed in. */
export const ACCOUNT_SLICES = [
  attemptsSlice,
  attemptItemsSlice,
  cardProgressSlice,
  downloadsSlice,
  editorDraftsSlice,
  runnerSlice,
  savedWordsSlice,
  syncQueueSlice,
  vocabularySlice,
] as const;

const reduceSlices = combineSlices(...DEVICE_SLICES, ...ACCOUNT_SLICES, storageStatusSlice);

export type RootState = ReturnType<typeof reduceSlices>;

export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (restoreSlices.match(action)) {
    const restoredSlices = [...DEVICE_SLICES, ...ACCOUNT_SLICES]
      .filter(({name}) => name in action.payload)
      .map(({name}) => [name, {...state[name], ...action.payload[name]}]);
    return {...state, ...Object.fromEntries(restoredSlices)};
  }
  if (clearSession.match(action)) {
    const emptySlices = ACCOUNT_SLICES.map(slice => [slice.name, slice.getInitialState()]);
    return {...state, ...Object.fromEntries(emptySlices)};
  }
  return state;
}
