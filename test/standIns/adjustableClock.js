/** Creates a clock that follows real time until `setTime` or `advanceTime` freezes it. */
export function createAdjustableClock() {
  let frozenTimeMs = null;
  const getTimeMs = () => frozenTimeMs ?? Date.now();
  return {
    now: () => new Date(getTimeMs()),
    setTime(instant) {
      frozenTimeMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      frozenTimeMs = getTimeMs() + durationMs;
    },
    resetTime() {
      frozenTimeMs = null;
    },
  };
}
