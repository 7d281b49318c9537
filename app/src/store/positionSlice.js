import { createSlice } from '@reduxjs/toolkit';

// PLACEHOLDER
export const positionSlice = createSlice({ name: 'position', initialState: {}, reducers: {} });
