import { registerCustomerCatalogRoutes } from './customerRoutes.js';
import { registerMerchantCatalogRoutes } from './merchantRoutes.js';

export function registerCatalogRoutes(api, context) {
  registerCustomerCatalogRoutes(api, context);
  registerMerchantCatalogRoutes(api, context);
}
