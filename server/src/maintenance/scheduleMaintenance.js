import { HOUR_MS } from '@milepost/rules/chinaTime';
import { runMaintenance } from './runMaintenance.js';

/**
 * Runs maintenance now and then hourly, logging failures to `logger`. Returns a function that stops
 * the schedule and waits for the run in progress.
 */
export function scheduleMaintenance(context, logger) {
  let latestRun = Promise.resolve();

  function enqueueRun() {
    latestRun = latestRun
      .then(() => runMaintenance(context))
      .catch((error) => logger.error({ err: error }, 'Maintenance failed'));
  }

  enqueueRun();
  const timer = setInterval(enqueueRun, HOUR_MS);

  return async function stopMaintenance() {
    clearInterval(timer);
    await latestRun;
  };
}
