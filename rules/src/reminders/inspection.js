// The schedule for private cars, in force since October 2022.
import { addMonthsToDate, getMonthEndDate, getMonthStartDate } from './months.js';

const FIRST_CYCLE_AGE = 2;
const YEARLY_CYCLE_AGE = 10;
const MARK_ONLY_AGES = [2, 4, 8];
const WINDOW_LEAD_MONTHS = 2;
// Cycles are at least 12 months apart, so a custom date belongs to the cycle within 6 months of it.
const CYCLE_TOLERANCE_MONTHS = 6;

/** Returns the first cycle of the schedule whose due date satisfies `matchesDueDate`. */
function findCycle(registrationMonth, matchesDueDate) {
  const getDueDate = (age) => getMonthEndDate(addMonthsToDate(`${registrationMonth}-01`, age * 12));
  let age = FIRST_CYCLE_AGE;
  while (!matchesDueDate(getDueDate(age))) {
    age += age < YEARLY_CYCLE_AGE ? 2 : 1;
  }
  return { dueDate: getDueDate(age), isMarkOnly: MARK_ONLY_AGES.includes(age) };
}

/** Skips the cycles that ended before the reminder was set up, and those marked as done. */
function findPendingCycle({ registrationMonth, inspectionSetupDate, inspectionCompletedDueDate }) {
  const isCompleted = (dueDate) =>
    inspectionCompletedDueDate &&
    dueDate <= addMonthsToDate(inspectionCompletedDueDate, CYCLE_TOLERANCE_MONTHS);
  return findCycle(
    registrationMonth,
    (dueDate) => dueDate >= inspectionSetupDate && !isCompleted(dueDate),
  );
}

function buildCustomCycle({ registrationMonth, inspectionCustomDate }) {
  if (!registrationMonth) return { dueDate: inspectionCustomDate, isMarkOnly: false };

  const minDueDate = addMonthsToDate(inspectionCustomDate, -CYCLE_TOLERANCE_MONTHS);
  const { isMarkOnly } = findCycle(registrationMonth, (dueDate) => dueDate > minDueDate);
  return { dueDate: inspectionCustomDate, isMarkOnly };
}

/** Returns the next inspection of `car`, whose window ends on `dueDate`, or null if none is set. */
export function getNextInspection(car) {
  const isCustomDate = Boolean(car.inspectionCustomDate);
  if (!isCustomDate && !car.registrationMonth) return null;

  const cycle = isCustomDate ? buildCustomCycle(car) : findPendingCycle(car);
  const windowStartDate = addMonthsToDate(getMonthStartDate(cycle.dueDate), -WINDOW_LEAD_MONTHS);
  return { ...cycle, windowStartDate, isCustomDate };
}
