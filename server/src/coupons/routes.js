export function registerUserCouponRoutes() {}
