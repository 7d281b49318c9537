// PLACEHOLDER () => query whose data.items are all of the account's cars.
export function useCars() {
  return { data: { items: [] } };
}
