// SQL conditions on the `shops` table.
import { sql } from 'kysely';

export function isShopVisible() {
  return sql`shops.status = 'Approved'`;
}

/** Includes the shops just across the border of `cityCode`. */
export function isShopListedIn(cityCode) {
  return sql`(${isShopVisible()} and shops.listed_city_codes @> array[${cityCode}])`;
}
