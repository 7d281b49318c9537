// An order keeps its own copy of these records, which later edits and deletions leave unchanged.
import { buildJsonRow } from '../database/jsonColumns.js';
import { isShopVisible } from '../shops/visibility.js';

/** What a draft selects from `shops`. `shop` is the snapshot. */
export const SHOP_SELECTIONS = [
  'shops.ownerId as shopOwnerId',
  isShopVisible().as('isShopVisible'),
  buildJsonRow('shops', ['name', 'address', 'hours', 'phone']).as('shop'),
];

const SNAPSHOT_COLUMNS = {
  cars: ['plate', 'brand', 'model'],
  addresses: ['contactName', 'contactPhone', 'regionCode', 'detail'],
};

/** Selects the `snapshot` of one of the user's records. `table` is 'cars' or 'addresses'. */
export function selectSnapshot(db, table, { id, userId }) {
  return db
    .selectFrom(table)
    .select(buildJsonRow(table, SNAPSHOT_COLUMNS[table]).as('snapshot'))
    .where(`${table}.id`, '=', id)
    .where(`${table}.ownerId`, '=', userId);
}
