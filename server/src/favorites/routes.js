export function registerFavoriteRoutes() {}
