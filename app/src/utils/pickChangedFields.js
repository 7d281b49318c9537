/** Returns the properties of the parsed form `values` that differ from `record`, as a PATCH body. */
export function pickChangedFields(values, record) {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value ?? null) !== JSON.stringify(record[name] ?? null),
  );
  return Object.fromEntries(changedEntries);
}
