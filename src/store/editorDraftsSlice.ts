import {createSlice} from '@reduxjs/toolkit';

export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState: {},
  reducers: {},
});
