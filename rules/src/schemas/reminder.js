import { z } from 'zod';
import { dateSchema } from '../fields/dates.js';
import { reportIssue } from '../issues.js';
import { carSchema } from './car.js';

/** Picks two optional fields of a car, and reports `messageCode` on the first if both are empty. */
function requireEitherField(firstName, secondName, messageCode) {
  return carSchema
    .pick({ [firstName]: true, [secondName]: true })
    .superRefine((values, context) => {
      if (values[firstName] === null && values[secondName] === null) {
        reportIssue(context, messageCode, { path: [firstName] });
      }
    });
}

/** The form of each reminder type. Its output is a valid update of a car. */
export const reminderFormSchemas = {
  insurance: z.object({ insuranceEndDate: dateSchema }),
  inspection: requireEitherField('registrationMonth', 'inspectionCustomDate', 'REQUIRED'),
  maintenance: requireEitherField(
    'maintenanceIntervalKm',
    'maintenanceIntervalMonths',
    'MAINTENANCE_INTERVAL_MISSING',
  ),
};

/** Returns an object with `getValue(fieldName)` for each field of the reminder `type`. */
export function mapReminderFields(type, getValue) {
  const fieldNames = Object.keys(reminderFormSchemas[type].shape);
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, getValue(fieldName)]));
}
