import { calculateMailingFeeCents, listPickupSlots } from '@milepost/rules/mailing';
import { calculateOrderPrice } from '@milepost/rules/pricing';
import { findDistrict } from '@milepost/rules/regions';
import { hasMailingProduct } from '../catalog/visibility.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { selectSnapshot, SHOP_SELECTIONS } from './snapshots.js';

/** `field` is the request field that holds the ID in `selector`. */
async function readAddressSnapshot(db, selector, field) {
  const { snapshot } = await selectSnapshot(db, 'addresses', selector).executeTakeFirstOrThrow(
    () => new ApiError('ORDER_ADDRESS_NOT_FOUND', { field }),
  );
  return snapshot;
}

async function readShopColumns(db, shopId, sender) {
  const { shopOwnerId, isShopVisible, shop, cityCode, acceptsParcels } = await db
    .selectFrom('shops')
    .select([...SHOP_SELECTIONS, 'cityCode', hasMailingProduct().as('acceptsParcels')])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!isShopVisible || !acceptsParcels) {
    throw new ApiError('MAILING_SHOP_UNAVAILABLE', { field: 'shopId' });
  }
  if (cityCode !== findDistrict(sender.regionCode).city.code) {
    throw new ApiError('MAILING_SHOP_WRONG_CITY', { field: 'shopId' });
  }
  return { shopId, shopOwnerId, shop };
}

/** Checks `input` against the current data and returns a draft for `insertOrder`. */
export async function buildMailingDraft(db, { userId, input, now }) {
  const { shopId, parcelType, weightKg, pickupAt } = input;
  if (!listPickupSlots(now).some((slot) => slot.pickupAt === pickupAt)) {
    throw new ApiError('PICKUP_SLOT_UNAVAILABLE', { field: 'pickupAt' });
  }

  const readAddress = (field) => readAddressSnapshot(db, { id: input[field], userId }, field);
  const sender = await readAddress('senderAddressId');
  const recipient = await readAddress('recipientAddressId');
  const shopColumns = await readShopColumns(db, shopId, sender);

  const estimatedFeeCents = calculateMailingFeeCents({ parcelType, weightKg });
  return {
    ...shopColumns,
    mailing: { sender, recipient, parcelType, weightKg, pickupAt, estimatedFeeCents },
    qty: 1,
    ...calculateOrderPrice({ priceCents: estimatedFeeCents, qty: 1 }),
  };
}
