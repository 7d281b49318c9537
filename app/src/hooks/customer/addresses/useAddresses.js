// PLACEHOLDER () => query whose data.items are all of the account's addresses.
export function useAddresses() {
  return { data: { items: [] } };
}
