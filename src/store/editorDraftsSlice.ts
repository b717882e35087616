import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Schemas} from '../api/types';

/** An editor's changes to one item that the server does not have yet. */
export interface EditorDraft {
  document: Schemas['ItemDocument'];
  /** The server's version when editing began, or null if the item was never saved. */
  baseVersion: number | null;
  /** Marks a new item that is still its empty template. */
  isPristine?: boolean;
}

const initialState: Record<string, EditorDraft> = {};

export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState,
  reducers: {
    setDraft(drafts, {payload}: PayloadAction<{itemId: string; draft: EditorDraft}>) {
      drafts[payload.itemId] = payload.draft;
    },
    removeDraft(drafts, {payload: itemId}: PayloadAction<string>) {
      delete drafts[itemId];
    },
    removePristineDrafts(drafts) {
      for (const [itemId, draft] of Object.entries(drafts)) {
        if (draft.isPristine) {
          delete drafts[itemId];
        }
      }
    },
  },
  selectors: {
    selectDrafts: drafts => drafts,
    selectDraft: (drafts, itemId: string): EditorDraft | undefined => drafts[itemId],
  },
});

export const {setDraft, removeDraft, removePristineDrafts} = editorDraftsSlice.actions;
export const {selectDrafts, selectDraft} = editorDraftsSlice.selectors;
