/** The icon and tone of each product kind, and of coupons. */
export const KIND_APPEARANCE = {
  mailing: { icon: 'cube', tone: 'green' },
  insurance: { icon: 'shield-checkmark', tone: 'indigo' },
  vehicle: { icon: 'car-sport', tone: 'accent' },
  video: { icon: 'play-circle', tone: 'pink' },
  telecom: { icon: 'cellular', tone: 'sky' },
  shop: { icon: 'storefront', tone: 'amber' },
  coupon: { icon: 'ticket', tone: 'accent' },
};

export const SHOP_CATEGORY_APPEARANCE = {
  repair: { icon: 'construct', tone: 'accent' },
  car_wash: { icon: 'water', tone: 'sky' },
  tyres: { icon: 'disc', tone: 'gray' },
  insurance_agent: { icon: 'shield-checkmark', tone: 'indigo' },
  other: { icon: 'storefront', tone: 'amber' },
};

export const EDITION_APPEARANCE = {
  customer: KIND_APPEARANCE.vehicle,
  merchant: KIND_APPEARANCE.shop,
};
