import { createSlice } from '@reduxjs/toolkit';
import { endSession } from './sessionSlice';

const MAX_MARK_COUNT = 1000;

const initialState = { hasOrderBaseline: false, seenOrderVersions: [], readNewsIds: [] };

/** Identifies one state of an order: the server increases `updatedAt` with each change. */
export function getOrderVersion({ id, updatedAt }) {
  return `${id}@${updatedAt}`;
}

function addMarks(marks, newMarks) {
  // An unchanged array does not re-render the lists that show the marks.
  if (newMarks.every((mark) => marks.includes(mark))) return marks;
  return [...new Set([...newMarks, ...marks])].slice(0, MAX_MARK_COUNT);
}

/** The order changes and news that the account has seen on this device. */
export const readMarksSlice = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    markOrdersSeen(state, { payload: orders }) {
      state.seenOrderVersions = addMarks(state.seenOrderVersions, orders.map(getOrderVersion));
    },
    /** Marks the `orders` that had closed before the account signed in on this device. */
    setOrderBaseline(state, { payload: orders }) {
      state.hasOrderBaseline = true;
      state.seenOrderVersions = addMarks(state.seenOrderVersions, orders.map(getOrderVersion));
    },
    markNewsRead(state, { payload: newsIds }) {
      state.readNewsIds = addMarks(state.readNewsIds, newsIds);
    },
  },
  extraReducers: (builder) => builder.addCase(endSession, () => initialState),
  selectors: {
    selectHasOrderBaseline: (state) => state.hasOrderBaseline,
    selectSeenOrderVersions: (state) => state.seenOrderVersions,
    selectReadNewsIds: (state) => state.readNewsIds,
  },
});

export const { markOrdersSeen, setOrderBaseline, markNewsRead } = readMarksSlice.actions;
export const { selectHasOrderBaseline, selectSeenOrderVersions, selectReadNewsIds } =
  readMarksSlice.selectors;
