export function registerShopRoutes() {}
