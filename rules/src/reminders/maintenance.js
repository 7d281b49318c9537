import { addMonthsToDate } from './months.js';

/**
 * Returns when the next service of `car` is due, or null if no interval is set. `dueMileageKm` is
 * null without a distance interval, and until the car has a mileage.
 */
export function getNextMaintenance(car) {
  const { maintenanceIntervalKm: intervalKm, maintenanceIntervalMonths: intervalMonths } = car;
  if (!intervalKm && !intervalMonths) return null;

  const { date, mileageKm } = car.maintenanceBaseline;
  return {
    dueDate: intervalMonths ? addMonthsToDate(date, intervalMonths) : null,
    dueMileageKm: intervalKm && mileageKm !== null ? mileageKm + intervalKm : null,
  };
}
