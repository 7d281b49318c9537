export function registerDashboardRoutes() {}
