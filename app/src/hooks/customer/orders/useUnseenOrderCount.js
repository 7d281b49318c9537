// PLACEHOLDER: the count on the Orders tab. The tab navigator stays mounted, so it polls on every screen.
export function useUnseenOrderCount() {
  return 0;
}
