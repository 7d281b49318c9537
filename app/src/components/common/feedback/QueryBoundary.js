import { QueryFallback } from './QueryFallback';

/** Returns the last good data of `query`, or undefined once the server has answered 404. */
export function getUsableData(query) {
  return query.error?.status === 404 ? undefined : query.data;
}

/** Renders `children(data)`, or the loading, offline, missing or error state. */
export function QueryBoundary({ query, children }) {
  const data = getUsableData(query);
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}
