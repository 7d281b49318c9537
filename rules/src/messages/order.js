export const orderMessages = {
  COUPON_WRONG_SHOP: {
    status: 409,
    en: 'This coupon is for another shop',
    zh: '该优惠券仅限其他门店使用',
  },
  COUPON_EXPIRED: { status: 409, en: 'This coupon has expired', zh: '该优惠券已过期' },
  COUPON_NOT_STARTED: { status: 409, en: 'This coupon can’t be used yet', zh: '该优惠券尚未生效' },
  COUPON_BELOW_MIN_SPEND: {
    status: 409,
    en: '{shortfall} more to use this',
    zh: '还差 {shortfall} 可用',
  },
};

export const orderFieldLabels = {};
