import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

/** Unsubmitted form values by draft key. They survive a restart, but not a sign-out. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(state, { payload: { draftKey, values } }) {
      state[draftKey] = values;
    },
    deleteDraft(state, { payload: draftKey }) {
      delete state[draftKey];
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => ({})),
  selectors: { selectDraft: (state, draftKey) => state[draftKey] },
});

export const { saveDraft, deleteDraft } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
