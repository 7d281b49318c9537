import { createSlice } from '@reduxjs/toolkit';

// PLACEHOLDER
export const readMarksSlice = createSlice({ name: 'readMarks', initialState: {}, reducers: {} });
