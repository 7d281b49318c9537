export const ROLES = ['customer', 'merchant'];
export const LANGUAGES = ['en', 'zh'];

export const SHOP_CATEGORIES = ['repair', 'car_wash', 'tyres', 'insurance_agent', 'other'];
export const SHOP_STATUSES = ['Submitted', 'Approved', 'Rejected'];

export const PRODUCT_KINDS = ['mailing', 'insurance', 'vehicle', 'video', 'telecom', 'shop'];
export const FULFILMENTS = ['at_shop', 'delivered'];
export const CATALOG_STATUSES = ['Draft', 'Published', 'Delisted'];

export const COUPON_TYPES = ['amount', 'percent'];
export const USER_COUPON_STATES = ['Unused', 'Used', 'Expired'];

export const ORDER_STATUSES = ['Pending', 'Accepted', 'Completed', 'Cancelled', 'Rejected'];
export const PARCEL_TYPES = ['document', 'package'];

export const FAVORITE_TARGET_TYPES = ['product', 'coupon', 'shop'];
