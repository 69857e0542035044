import {createSlice} from '@reduxjs/toolkit';
import {sessionStarted} from './session';

export const APPEARANCES = ['system', 'light', 'dark'];

export const defaultSettings = {
  locale: 'en',
  isLocaleChosen: false,
  appearance: 'system',
};

const settings = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    localeChosen: (state, {payload: locale}) => {
      state.locale = locale;
      state.isLocaleChosen = true;
    },
    appearanceChosen: (state, {payload: appearance}) => {
      state.appearance = appearance;
    },
  },
  extraReducers: builder =>
    // A choice made in the app beats the profile's, which beats the phone's.
    builder.addCase(sessionStarted, (state, {payload: {user}}) => {
      if (!state.isLocaleChosen && user.displayName) {
        state.locale = user.locale;
      }
    }),
  selectors: {
    selectLocale: state => state.locale,
    selectAppearance: state => state.appearance,
  },
});

export const {localeChosen, appearanceChosen} = settings.actions;
export const {selectLocale, selectAppearance} = settings.selectors;

export default settings.reducer;
