export const systemClock = { now: () => new Date() };

export function getTimeAfter(clock, durationMs) {
  return new Date(clock.now().getTime() + durationMs);
}

export function getTimeBefore(clock, durationMs) {
  return getTimeAfter(clock, -durationMs);
}
