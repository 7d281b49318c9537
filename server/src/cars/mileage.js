// `events` are a car's history entries and its owner's mileage updates, ordered by `occurredAt`.
// Nothing derived here is stored, so correcting or deleting an event corrects every result.
import { getChinaDate } from '@milepost/rules/chinaTime';

/** Returns the highest reading recorded since the owner's latest update, that update included. */
export function deriveMileage(events) {
  const latestUpdate = events.findLast((event) => event.isMileageUpdate);
  const isSuperseded = (event) =>
    latestUpdate !== undefined &&
    event !== latestUpdate &&
    (event.isMileageUpdate || event.mileageRecordedAt < latestUpdate.mileageRecordedAt);

  const readings = events
    .filter((event) => event.mileageKm !== null && !isSuperseded(event))
    .map((event) => event.mileageKm);
  return readings.length > 0 ? Math.max(...readings) : null;
}

/**
 * Returns the mileage at `startEvent`: its own reading, or else the car's mileage at that time. If
 * that is unknown, or is a typo above the current mileage, the next valid reading replaces it.
 */
function deriveStartMileage(events, startEvent) {
  const currentMileageKm = deriveMileage(events);
  if (currentMileageKm === null) return null;

  const earlierEvents = events.filter((event) => event.occurredAt <= startEvent.occurredAt);
  const laterEvents = events.slice(earlierEvents.length);
  const readings = [
    startEvent.mileageKm ?? deriveMileage(earlierEvents),
    ...laterEvents.map((event) => event.mileageKm),
  ];
  return (
    readings.find((reading) => reading !== null && reading <= currentMileageKm) ?? currentMileageKm
  );
}

/** Returns the start of the maintenance interval: the latest service, or else `setupAt`. */
export function deriveMaintenanceBaseline(events, setupAt) {
  const latestService = events.findLast((event) => event.isService);
  if (!latestService && !setupAt) return null;

  const startEvent = latestService ?? { occurredAt: setupAt, isService: false };
  return {
    date: startEvent.date ?? getChinaDate(setupAt),
    mileageKm: deriveStartMileage(events, startEvent),
    isService: startEvent.isService,
  };
}
