import { registerAdminShopRoutes } from './adminRoutes.js';
import { registerCustomerShopRoutes } from './customerRoutes.js';
import { registerMerchantShopRoutes } from './merchantRoutes.js';

export function registerShopRoutes(api, context) {
  registerCustomerShopRoutes(api, context);
  registerMerchantShopRoutes(api, context);
  registerAdminShopRoutes(api, context);
}
