import { registerAccountRoutes } from './accounts/routes.js';
import { registerAddressRoutes } from './addresses/routes.js';
import { registerCarRoutes } from './cars/routes.js';
import { registerCatalogRoutes } from './catalog/routes.js';
import { registerCityListRoutes } from './cityLists/routes.js';
import { registerUserCouponRoutes } from './coupons/routes.js';
import { registerDashboardRoutes } from './dashboard/routes.js';
import { registerFavoriteRoutes } from './favorites/routes.js';
import { registerMediaRoutes } from './media/routes.js';
import { registerNewsRoutes } from './news/routes.js';
import { registerOrderRoutes } from './orders/routes.js';
import { registerReviewRoutes } from './reviews/routes.js';
import { registerShopRoutes } from './shops/routes.js';
import { enforceAccessControl } from './http/accessControl.js';

/** The Fastify plugin for everything under /api/v1. */
export async function registerApi(api, { context }) {
  enforceAccessControl(api, context);

  registerAccountRoutes(api, context);
  registerAddressRoutes(api, context);
  registerCarRoutes(api, context);
  registerCatalogRoutes(api, context);
  registerCityListRoutes(api, context);
  registerUserCouponRoutes(api, context);
  registerDashboardRoutes(api, context);
  registerFavoriteRoutes(api, context);
  registerMediaRoutes(api, context);
  registerNewsRoutes(api, context);
  registerOrderRoutes(api, context);
  registerReviewRoutes(api, context);
  registerShopRoutes(api, context);
}
