import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

export interface ReminderTime {
  hour: number;
  minute: number;
}

interface PreferencesState {
  appearance: Appearance;
  /** Null if the daily reminder is off. */
  reminderTime: ReminderTime | null;
}

const initialState: PreferencesState = {appearance: 'system', reminderTime: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(preferences, action: PayloadAction<Appearance>) {
      preferences.appearance = action.payload;
    },
    setReminderTime(preferences, action: PayloadAction<ReminderTime | null>) {
      preferences.reminderTime = action.payload;
    },
  },
  selectors: {
    selectAppearance: preferences => preferences.appearance,
    selectReminderTime: preferences => preferences.reminderTime,
  },
});

export const {setAppearance, setReminderTime} = preferencesSlice.actions;
export const {selectAppearance, selectReminderTime} = preferencesSlice.selectors;
