// SQL expressions on the `shops` table.
import { sql } from 'kysely';

export function isShopVisible() {
  return sql`shops.status = 'Approved'`;
}

/** The name that customers may see, also of a hidden shop: never one that awaits review. */
export function buildReviewedShopName() {
  return sql`case when ${isShopVisible()} then shops.name else shops.approved_name end`;
}

/** Includes the shops just across the border of `cityCode`. */
export function isShopListedIn(cityCode) {
  return sql`(${isShopVisible()} and shops.listed_city_codes @> array[${cityCode}])`;
}
