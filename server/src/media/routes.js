export function registerMediaRoutes() {}
