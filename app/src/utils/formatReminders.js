import { isDistanceNearer } from '@milepost/rules/reminders/carReminders';
import { i18n } from '../locales/i18n';
import { formatDate, formatMonth } from './formatDates';
import { formatMileage } from './formatValues';

function formatRemainingDays(dayCount) {
  if (dayCount === 0) return i18n.t('cars.countdown.today');
  if (dayCount < 0) return i18n.t('cars.countdown.daysOverdue', { count: -dayCount });
  return i18n.t('cars.countdown.inDays', { count: dayCount });
}

function formatRemainingDistance(remainingKm) {
  if (remainingKm === 0) return i18n.t('cars.countdown.now');
  const distance = formatMileage(Math.abs(remainingKm));
  if (remainingKm < 0) return i18n.t('cars.countdown.distanceOverdue', { distance });
  return i18n.t('cars.countdown.inDistance', { distance });
}

/** Formats what remains of `reminder`: "in 12 days", "in 4,600 km" or, when far off, "Aug 2027". */
export function formatReminderCountdown(reminder) {
  const { status, dueDate, remainingDays, remainingKm } = reminder;
  const showsDistance = status === 'ok' ? remainingKm !== null : isDistanceNearer(reminder);
  if (showsDistance) return formatRemainingDistance(remainingKm);
  if (dueDate === null) return i18n.t('cars.countdown.needsMileage');
  return status === 'ok' ? formatMonth(dueDate) : formatRemainingDays(remainingDays);
}

export function formatReminderTitle({ type, status, isMarkOnly }) {
  if (isMarkOnly) return i18n.t('cars.inspection.markDue');
  if (type === 'insurance' && status === 'overdue') return i18n.t('cars.insurance.ended');
  return i18n.t(`cars.${type}.due`);
}

/** Formats the exact limits of `reminder` as a sentence. */
export function formatReminderDeadline({
  type,
  dueDate,
  dueMileageKm,
  windowStartDate,
  isMarkOnly,
}) {
  const date = dueDate && formatDate(dueDate);
  if (type === 'insurance') return i18n.t('cars.insurance.deadline', { date });
  if (type === 'inspection') {
    const key = isMarkOnly ? 'cars.inspection.markDeadline' : 'cars.inspection.deadline';
    return i18n.t(key, { startDate: formatDate(windowStartDate), date });
  }

  const mileage = dueMileageKm && formatMileage(dueMileageKm);
  if (date && mileage) return i18n.t('cars.maintenance.deadline', { date, mileage });
  if (date) return i18n.t('cars.maintenance.dateDeadline', { date });
  if (mileage) return i18n.t('cars.maintenance.mileageDeadline', { mileage });
  return i18n.t('cars.maintenance.needsMileage');
}
