import { createSlice } from '@reduxjs/toolkit';

/** Device settings, which outlive a session. A null `language` follows the device. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { edition: null, language: null },
  reducers: {
    setEdition(state, { payload: edition }) {
      state.edition = edition;
    },
    switchEdition(state) {
      state.edition = state.edition === 'customer' ? 'merchant' : 'customer';
    },
    setLanguagePreference(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: {
    selectEdition: (state) => state.edition,
    selectLanguagePreference: (state) => state.language,
  },
});

export const { setEdition, switchEdition, setLanguagePreference } = preferencesSlice.actions;
export const { selectEdition, selectLanguagePreference } = preferencesSlice.selectors;
