import { getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import { deriveMaintenanceBaseline, deriveMileage } from './mileage.js';

/** Returns the history entries and mileage updates of the cars in `carIds`, oldest first. */
export async function listCarEvents(db, carIds) {
  const { rows } = await sql`
    SELECT car_id, false AS is_mileage_update, NULL AS update_id, occurred_at,
      mileage_km, mileage_recorded_at, date, cost_cents, is_service
    FROM car_history
    WHERE car_id = ANY (${carIds})
    UNION ALL
    SELECT car_id, true, id, recorded_at, mileage_km, recorded_at, NULL, NULL, false
    FROM car_mileage_updates
    WHERE car_id = ANY (${carIds})
    ORDER BY occurred_at, update_id
  `.execute(db);
  return rows;
}

function sumCosts(events) {
  return events.reduce((totalCents, event) => totalCents + event.costCents, 0);
}

function deriveSpend(events, now) {
  const currentYear = getChinaDate(now).slice(0, 4);
  const paidEvents = events.filter((event) => event.costCents !== null);
  return {
    thisYearCents: sumCosts(paidEvents.filter((event) => event.date.startsWith(currentYear))),
    totalCents: sumCosts(paidEvents),
  };
}

/** Returns `cars` with their `mileageKm`, `maintenanceBaseline` and `spend`, in one query. */
export async function addDerivedFields(db, cars, now) {
  if (cars.length === 0) return [];

  const carIds = cars.map((car) => car.id);
  const allEvents = await listCarEvents(db, carIds);
  return cars.map((car) => {
    const events = allEvents.filter((event) => event.carId === car.id);
    return {
      ...car,
      mileageKm: deriveMileage(events),
      maintenanceBaseline: deriveMaintenanceBaseline(events, car.maintenanceSetupAt),
      spend: deriveSpend(events, now),
    };
  });
}
