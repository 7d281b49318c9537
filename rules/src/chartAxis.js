const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 4;

/** Returns round, evenly spaced values from 0 to at least `maxValue`, at least `minStep` apart. */
export function listAxisTicks(maxValue, minStep) {
  const exactStep = Math.max(maxValue / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const roundSteps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const step = roundSteps.find((roundStep) => roundStep >= exactStep);
  const intervalCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
