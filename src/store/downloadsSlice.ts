import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';

export interface Download extends Pick<
  Schemas['ItemSummary'],
  'revisionId' | 'title' | 'kind' | 'section'
> {
  itemId: string;
  /** `FileStore` directory that holds the item's JSON and media. */
  directory: string;
  mediaKeys: string[];
  byteCount: number;
}

export function sumDownloadBytes(downloads: Download[]): number {
  return downloads.reduce((sum, download) => sum + download.byteCount, 0);
}

type DownloadsState = Record<string, Download>;

const initialState: DownloadsState = {};

/** Complete downloads by item id. An entry is added only after its last file is written. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    addDownload(downloads, {payload}: PayloadAction<Download>) {
      downloads[payload.itemId] = payload;
    },
    removeDownload(downloads, {payload: itemId}: PayloadAction<string>) {
      delete downloads[itemId];
    },
  },
  selectors: {
    /** Largest first. */
    selectDownloads: createSelector([(downloads: DownloadsState) => downloads], downloads =>
      Object.values(downloads).sort((first, second) => second.byteCount - first.byteCount),
    ),
    selectDownload: (downloads, itemId: string) => downloads[itemId],
    selectDownloadWithMedia: (downloads, mediaKey: string) =>
      Object.values(downloads).find(download => download.mediaKeys.includes(mediaKey)),
  },
});

export const {addDownload, removeDownload} = downloadsSlice.actions;
export const {selectDownloads, selectDownload, selectDownloadWithMedia} = downloadsSlice.selectors;
