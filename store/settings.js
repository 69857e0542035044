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
    alarmsOffered: state => {
      state.wereAlarmsOffered = true;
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
    selectWereAlarmsOffered: state => Boolean(state.wereAlarmsOffered),
  },
});

export const {localeChosen, appearanceChosen, alarmsOffered} = settings.actions;
export const {selectLocale, selectAppearance, selectWereAlarmsOffered} =
  settings.selectors;

export default settings.reducer;
