import { countDaysBetween } from '../chinaTime.js';
import { getNextInspection } from './inspection.js';
import { getNextMaintenance } from './maintenance.js';

export const DUE_SOON_DAYS = 30;
const DUE_SOON_KM = 500;

/** Returns the nearer limit on a common scale: 1 is the due-soon threshold, below 0 is overdue. */
function getRemainingRatio({ remainingDays, remainingKm }) {
  return Math.min(
    (remainingDays ?? Infinity) / DUE_SOON_DAYS,
    (remainingKm ?? Infinity) / DUE_SOON_KM,
  );
}

/** Returns whether the distance limit of `reminder` is nearer than its date. */
export function isDistanceNearer(reminder) {
  const { remainingKm } = reminder;
  return remainingKm !== null && remainingKm / DUE_SOON_KM === getRemainingRatio(reminder);
}

function getStatus(remainingRatio) {
  if (remainingRatio < 0) return 'overdue';
  return remainingRatio <= 1 ? 'dueSoon' : 'ok';
}

function evaluateDeadline({ dueDate, dueMileageKm = null, ...details }, car, today) {
  const remainingDays = dueDate === null ? null : countDaysBetween(today, dueDate);
  const remainingKm =
    dueMileageKm === null || car.mileageKm === null ? null : dueMileageKm - car.mileageKm;
  const status = getStatus(getRemainingRatio({ remainingDays, remainingKm }));
  return { status, dueDate, dueMileageKm, remainingDays, remainingKm, ...details };
}

/**
 * Returns `{ type, status, dueDate, dueMileageKm, remainingDays, remainingKm }` for each reminder
 * that `car` (an API response) has. A value that does not apply is null, and an exceeded limit is
 * negative. An inspection adds `isMarkOnly`, `isCustomDate` and `windowStartDate`.
 */
export function listCarReminders(car, today) {
  const deadlinesByType = {
    insurance: car.insuranceEndDate ? { dueDate: car.insuranceEndDate } : null,
    inspection: getNextInspection(car),
    maintenance: getNextMaintenance(car),
  };
  return Object.entries(deadlinesByType)
    .filter(([, deadline]) => deadline !== null)
    .map(([type, deadline]) => ({ type, ...evaluateDeadline(deadline, car, today) }));
}

/** Returns the overdue and due-soon reminders of `cars`, most urgent first, each with its `car`. */
export function listDueReminders(cars, today) {
  return cars
    .flatMap((car) => listCarReminders(car, today).map((reminder) => ({ ...reminder, car })))
    .filter((reminder) => reminder.status !== 'ok')
    .sort((first, second) => getRemainingRatio(first) - getRemainingRatio(second));
}
