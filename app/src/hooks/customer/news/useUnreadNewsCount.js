// PLACEHOLDER () => number, for Me.
export function useUnreadNewsCount() {
  return 0;
}
