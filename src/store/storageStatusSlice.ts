import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface StorageStatusState {
  hasWriteFailed: boolean;
  /** Progress of each running download by item id, from 0 to 1. */
  downloadProgress: Record<string, number>;
}

const initialState: StorageStatusState = {hasWriteFailed: false, downloadProgress: {}};

/** Never persisted, so a restart forgets an interrupted download. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setWriteFailed(status, {payload}: PayloadAction<boolean>) {
      status.hasWriteFailed = payload;
    },
    startDownloadProgress(status, {payload: itemId}: PayloadAction<string>) {
      status.downloadProgress[itemId] = 0;
    },
    setDownloadProgress(status, {payload}: PayloadAction<{itemId: string; fraction: number}>) {
      // A native progress event can arrive after the download has ended.
      if (payload.itemId in status.downloadProgress) {
        status.downloadProgress[payload.itemId] = payload.fraction;
      }
    },
    clearDownloadProgress(status, {payload: itemId}: PayloadAction<string>) {
      delete status.downloadProgress[itemId];
    },
  },
  selectors: {
    selectHasWriteFailed: status => status.hasWriteFailed,
    selectDownloadProgress: (status, itemId: string) => status.downloadProgress[itemId],
  },
});

export const {setWriteFailed, startDownloadProgress, setDownloadProgress, clearDownloadProgress} =
  storageStatusSlice.actions;
export const {selectHasWriteFailed, selectDownloadProgress} = storageStatusSlice.selectors;
