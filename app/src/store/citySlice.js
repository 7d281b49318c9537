import { createSlice } from '@reduxjs/toolkit';

// PLACEHOLDER
export const citySlice = createSlice({ name: 'city', initialState: {}, reducers: {} });
