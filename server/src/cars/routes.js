export function registerCarRoutes() {}
