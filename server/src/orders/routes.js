export function registerOrderRoutes() {}
