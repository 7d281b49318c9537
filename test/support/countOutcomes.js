/**
 * Calls `sendRequest(index)` `requestCount` times in parallel, and counts the responses by error
 * code, or by HTTP status when they have none.
 */
export async function countOutcomes(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
