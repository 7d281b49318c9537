import { registerAuthenticationRoutes } from './authenticationRoutes.js';
import { registerProfileRoutes } from './profileRoutes.js';

export function registerAccountRoutes(api, context) {
  registerAuthenticationRoutes(api, context);
  registerProfileRoutes(api, context);
}
