import {createSlice} from '@reduxjs/toolkit';

export const cardProgressSlice = createSlice({
  name: 'cardProgress',
  initialState: {},
  reducers: {},
});
