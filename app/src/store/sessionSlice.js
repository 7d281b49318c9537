import { createSlice } from '@reduxjs/toolkit';

const initialState = { user: null, accessToken: null, refreshToken: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, { payload: { user, accessToken, refreshToken } }) => ({
      user,
      accessToken,
      refreshToken,
    }),
    setUser(state, { payload: user }) {
      state.user = user;
    },
    endSession: () => initialState,
  },
  selectors: { selectUser: (state) => state.user },
});

export const { setSession, setUser, endSession } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
