import { detectCity } from '@milepost/rules/cityDetection';
import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { requestPosition } from '../utils/readDevicePosition';

/** Resolves to `{ position, cityCode }`, or to a `{ failure }` of requestPosition or 'noCityNearby'. */
export const locateDevice = createAsyncThunk(
  'position/locateDevice',
  async ({ canPrompt }) => {
    const { position, failure } = await requestPosition({ canPrompt });
    if (failure) return { failure };
    const city = detectCity(position);
    return city ? { position, cityCode: city.code } : { failure: 'noCityNearby' };
  },
  { condition: (_options, { getState }) => selectLocationStatus(getState()) !== 'pending' },
);

/** The device's position. The store never persists this slice. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: { status: 'idle', position: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locateDevice.pending, (state) => {
        state.status = 'pending';
      })
      .addCase(locateDevice.fulfilled, (_state, { payload: { position = null } }) => ({
        status: 'settled',
        position,
      })),
  selectors: {
    selectPosition: (state) => state.position,
    selectLocationStatus: (state) => state.status,
  },
});

export const { selectPosition, selectLocationStatus } = positionSlice.selectors;
