import { createSlice } from '@reduxjs/toolkit';
import { locateDevice } from './positionSlice';

/** The city being browsed. It follows the device until the customer chooses one by hand. */
export const citySlice = createSlice({
  name: 'city',
  initialState: { cityCode: null, isManual: false },
  reducers: {
    setManualCity: (_state, { payload: cityCode }) => ({ cityCode, isManual: true }),
    setDetectedCity: (_state, { payload: cityCode }) => ({ cityCode, isManual: false }),
  },
  extraReducers: (builder) =>
    builder.addCase(locateDevice.fulfilled, (state, { payload: { cityCode } }) => {
      if (cityCode && !state.isManual) state.cityCode = cityCode;
    }),
  selectors: {
    selectCityCode: (state) => state.cityCode,
    selectIsCityManual: (state) => state.isManual,
  },
});

export const { setManualCity, setDetectedCity } = citySlice.actions;
export const { selectCityCode, selectIsCityManual } = citySlice.selectors;
