export function registerAddressRoutes() {}
