export function registerCatalogRoutes() {}
