import { getChinaDate } from '@milepost/rules/chinaTime';
import { ApiError } from '../http/ApiError.js';

/** A new `registrationMonth` starts a new inspection schedule on `today`. */
function buildScheduleColumns(car, changes, today) {
  const { registrationMonth, inspectionCompletedDueDate = null } = changes;
  if (registrationMonth === undefined || registrationMonth === car.registrationMonth) return {};
  if (registrationMonth !== null && `${registrationMonth}-01` > today) {
    throw new ApiError('REGISTRATION_MONTH_IN_FUTURE', { field: 'registrationMonth' });
  }
  return { inspectionSetupDate: registrationMonth ? today : null, inspectionCompletedDueDate };
}

/** Marking the custom date done returns the reminder to its schedule. */
function buildCustomDateColumns(car, changes) {
  const { inspectionCustomDate } = { ...car, ...changes };
  const isCompleted =
    inspectionCustomDate && inspectionCustomDate === changes.inspectionCompletedDueDate;
  return isCompleted ? { inspectionCustomDate: null } : {};
}

/** Changing an interval keeps the setup time; clearing both intervals clears it. */
function buildMaintenanceColumns(car, changes, now) {
  const { maintenanceIntervalKm, maintenanceIntervalMonths } = { ...car, ...changes };
  const isEnabled = maintenanceIntervalKm || maintenanceIntervalMonths;
  return { maintenanceSetupAt: isEnabled ? (car.maintenanceSetupAt ?? now) : null };
}

/** Returns the columns that follow from applying `changes` to `car`, which is `{}` when new. */
export function buildReminderColumns(car, changes, now) {
  return {
    ...buildScheduleColumns(car, changes, getChinaDate(now)),
    ...buildCustomDateColumns(car, changes),
    ...buildMaintenanceColumns(car, changes, now),
  };
}
