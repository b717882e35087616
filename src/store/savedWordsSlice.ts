import {createSlice} from '@reduxjs/toolkit';

export const savedWordsSlice = createSlice({name: 'savedWords', initialState: {}, reducers: {}});
