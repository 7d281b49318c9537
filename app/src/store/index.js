import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import { citySlice } from './citySlice';
import { draftsSlice } from './draftsSlice';
import { positionSlice } from './positionSlice';
import { preferencesSlice } from './preferencesSlice';
import { readMarksSlice } from './readMarksSlice';
import { sessionSlice } from './sessionSlice';

const persistConfig = {
  key: 'milepost',
  version: 1,
  storage: AsyncStorage,
  blacklist: [positionSlice.name],
  // After the default timeout, redux-persist would overwrite slow storage with the initial state.
  timeout: 0,
};

const rootReducer = combineSlices(
  citySlice,
  draftsSlice,
  positionSlice,
  preferencesSlice,
  readMarksSlice,
  sessionSlice,
);

export const store = configureStore({
  reducer: persistReducer(persistConfig, rootReducer),
  middleware: (getDefaultMiddleware) =>
    getDefaultMiddleware({ serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] } }),
});

export const persistor = persistStore(store);
