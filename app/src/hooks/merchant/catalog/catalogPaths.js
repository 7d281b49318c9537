// An `itemType` is 'product' or 'coupon'.

export function getCatalogPath(itemType) {
  return `/merchant/${itemType}s`;
}

export function getItemPath(itemType, itemId) {
  return `${getCatalogPath(itemType)}/${itemId}`;
}

/** Returns the paths that a change makes stale, including those of the customer edition. */
export function listAffectedPaths(itemType) {
  return [getCatalogPath(itemType), `/${itemType}s`, '/offers'];
}
