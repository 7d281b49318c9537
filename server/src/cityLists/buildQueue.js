/**
 * Returns `enqueueBuild(listKey, build)`, which runs one build at a time, because each holds a whole
 * city in memory. A build that has not started will read the latest rows, so later calls with its
 * `listKey` share it. The queue therefore stays short however often a list changes.
 */
export function createBuildQueue() {
  const waitingBuilds = new Map();
  let queueTail = Promise.resolve();

  return function enqueueBuild(listKey, build) {
    if (!waitingBuilds.has(listKey)) {
      const result = queueTail.then(() => {
        waitingBuilds.delete(listKey);
        return build();
      });
      waitingBuilds.set(listKey, result);
      queueTail = Promise.allSettled([result]);
    }
    return waitingBuilds.get(listKey);
  };
}
