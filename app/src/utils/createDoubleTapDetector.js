const DOUBLE_TAP_MS = 500;

/**
 * Returns `isDoubleTap()`, to call on each tap. Share one between the rows of a list whose action
 * removes its row: the next row moves into its position and would receive the second tap.
 */
export function createDoubleTapDetector() {
  let lastTapTime = -Infinity;
  return function isDoubleTap() {
    if (performance.now() - lastTapTime < DOUBLE_TAP_MS) return true;
    lastTapTime = performance.now();
    return false;
  };
}
