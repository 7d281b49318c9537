export const ORDERS_PATH = '/merchant/orders';
export const ORDER_SUMMARY_PATH = `${ORDERS_PATH}/summary`;

/** The paths that a new or changed order makes stale. */
export const ORDER_DEPENDENT_PATHS = [ORDERS_PATH, '/merchant/dashboard', '/merchant/products'];
