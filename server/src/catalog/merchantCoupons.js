import { getChinaDate } from '@milepost/rules/chinaTime';
import { couponSchema, EXTENDABLE_COUPON_FIELDS } from '@milepost/rules/schemas/coupon';
import { requireShopId } from '../http/accessControl.js';
import { ApiError } from '../http/ApiError.js';
import { assertValidAfterChanges, findChangedFields } from '../http/patches.js';
import { buildPublicationChanges, createDraft, updateItem } from './catalogItems.js';

const table = 'coupons';

function assertOnlyExtended(coupon, changes) {
  for (const field of findChangedFields(coupon, changes)) {
    const isExtension = EXTENDABLE_COUPON_FIELDS.includes(field) && changes[field] > coupon[field];
    if (!isExtension) throw new ApiError('COUPON_TERMS_FIXED', { field });
  }
}

export function createCoupon(context, actor, fields) {
  return createDraft(context, { table, shopId: requireShopId(actor) }, fields);
}

export function updateCoupon(context, actor, id, changes) {
  return updateItem(context, { table, shopId: requireShopId(actor), id }, (coupon) => {
    if (coupon.claimedQty > 0) assertOnlyExtended(coupon, changes);
    assertValidAfterChanges(couponSchema, coupon, changes);
    return changes;
  });
}

export function publishCoupon(context, actor, id) {
  const now = context.clock.now();
  return updateItem(context, { table, shopId: requireShopId(actor), id }, (coupon) => {
    if (coupon.validTo < getChinaDate(now)) {
      throw new ApiError('COUPON_END_DATE_PASSED', { field: 'validTo' });
    }
    return buildPublicationChanges(coupon, now);
  });
}
