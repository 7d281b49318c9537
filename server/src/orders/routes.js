import { registerCustomerOrderRoutes } from './customerRoutes.js';
import { registerMerchantOrderRoutes } from './merchantRoutes.js';

export function registerOrderRoutes(api, context) {
  registerCustomerOrderRoutes(api, context);
  registerMerchantOrderRoutes(api, context);
}
