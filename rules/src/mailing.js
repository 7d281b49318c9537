import {
  addDaysToDate,
  createChinaInstant,
  DAY_MS,
  getChinaDate,
  getChinaTime,
  HOUR_MS,
} from './chinaTime.js';

export const MIN_WEIGHT_KG = 0.1;
export const MAX_WEIGHT_KG = 30;

const FIRST_KG_FEE_CENTS = 1000;
const ADDITIONAL_KG_FEE_CENTS = 200;
const PACKAGE_SURCHARGE_CENTS = 300;

const PICKUP_START_TIMES = ['09:00', '11:00', '13:00', '15:00', '17:00'];
const PICKUP_SLOT_MS = 2 * HOUR_MS;
const PICKUP_WINDOW_DAYS = 7;

/** Returns the estimated fee. Each started kilogram counts in full. */
export function calculateMailingFeeCents({ parcelType, weightKg }) {
  const additionalKg = Math.ceil(weightKg) - 1;
  const surchargeCents = parcelType === 'package' ? PACKAGE_SURCHARGE_CENTS : 0;
  return FIRST_KG_FEE_CENTS + additionalKg * ADDITIONAL_KG_FEE_CENTS + surchargeCents;
}

/** Returns the slot that starts at `pickupAt`. Its date and times (HH:mm) are in China time. */
export function describePickupSlot(pickupAt) {
  const start = new Date(pickupAt);
  return {
    pickupAt: start.toISOString(),
    date: getChinaDate(start),
    startTime: getChinaTime(start),
    endTime: getChinaTime(start.getTime() + PICKUP_SLOT_MS),
  };
}

/** Returns the slots that start within 7 days after the instant `now`, earliest first. */
export function listPickupSlots(now) {
  const nowMs = new Date(now).getTime();
  const dates = Array.from({ length: PICKUP_WINDOW_DAYS + 1 }, (_, dayOffset) =>
    addDaysToDate(getChinaDate(now), dayOffset),
  );
  return dates
    .flatMap((date) => PICKUP_START_TIMES.map((time) => createChinaInstant(date, time).getTime()))
    .filter((startMs) => startMs > nowMs && startMs <= nowMs + PICKUP_WINDOW_DAYS * DAY_MS)
    .map(describePickupSlot);
}
