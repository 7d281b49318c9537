// `events` are a car's history entries and its owner's mileage updates, ordered by `occurredAt`.
// Nothing derived here is stored, so correcting or deleting an event corrects every result.
import { DAY_MS, getChinaDate } from '@milepost/rules/chinaTime';

const MAX_DAILY_DISTANCE_KM = 500;

function hasReading(event) {
  return event.mileageKm !== null;
}

/** Returns the highest reading recorded since the owner's latest update, that update included. */
export function deriveMileage(events) {
  const latestUpdate = events.findLast((event) => event.isMileageUpdate);
  const isSuperseded = (event) =>
    latestUpdate !== undefined &&
    event !== latestUpdate &&
    (event.isMileageUpdate || event.mileageRecordedAt < latestUpdate.mileageRecordedAt);

  const readings = events
    .filter((event) => hasReading(event) && !isSuperseded(event))
    .map((event) => event.mileageKm);
  return readings.length > 0 ? Math.max(...readings) : null;
}

/**
 * Returns the reading at `startEvent`: its own, or else the car's mileage at that time, or else
 * the first reading afterwards.
 */
function findStartReading(events, startEvent) {
  if (hasReading(startEvent)) return startEvent;

  const earlierEvents = events.filter((event) => event.occurredAt <= startEvent.occurredAt);
  const mileageKm = deriveMileage(earlierEvents);
  if (mileageKm !== null) return { mileageKm, mileageRecordedAt: startEvent.occurredAt };
  return events.slice(earlierEvents.length).find(hasReading);
}

/** An `update` was itself a typo if readings returned to `previousKm` faster than a car drives. */
function isMistypedUpdate(events, update, previousKm) {
  const laterReadings = events.slice(events.indexOf(update) + 1).filter(hasReading);
  return laterReadings.some(({ mileageKm, occurredAt }) => {
    const maxDistanceKm = ((occurredAt - update.occurredAt) / DAY_MS) * MAX_DAILY_DISTANCE_KM;
    return mileageKm >= previousKm && mileageKm - update.mileageKm > maxDistanceKm;
  });
}

/** Returns the mileage of `reading`, lowered by each later update with which the owner corrected it. */
function applyCorrections(events, reading) {
  const laterUpdates = events.filter(
    (event) =>
      event.isMileageUpdate &&
      hasReading(event) &&
      event.mileageRecordedAt > reading.mileageRecordedAt,
  );
  let correctedKm = reading.mileageKm;
  for (const update of laterUpdates) {
    if (update.mileageKm < correctedKm && !isMistypedUpdate(events, update, correctedKm)) {
      correctedKm = update.mileageKm;
    }
  }
  return correctedKm;
}

/** Returns the start of the maintenance interval: the latest service, or else `setupAt`. */
export function deriveMaintenanceBaseline(events, setupAt) {
  const latestService = events.findLast((event) => event.isService);
  if (!latestService && !setupAt) return null;

  const startEvent = latestService ?? { occurredAt: setupAt, mileageKm: null, isService: false };
  const startReading = findStartReading(events, startEvent);
  return {
    date: startEvent.date ?? getChinaDate(setupAt),
    mileageKm: startReading ? applyCorrections(events, startReading) : null,
    isService: startEvent.isService,
  };
}
