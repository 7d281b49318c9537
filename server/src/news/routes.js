export function registerNewsRoutes() {}
