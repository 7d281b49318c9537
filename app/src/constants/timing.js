export const REQUEST_TIMEOUT_MS = 15_000;
export const POLL_INTERVAL_MS = 5000;
export const SEARCH_DEBOUNCE_MS = 300;
