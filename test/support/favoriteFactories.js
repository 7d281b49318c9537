import { expectSuccess } from './apiClient.js';
import { publishProduct } from './factories.js';

export function saveFavorite(customer, targetType, target) {
  return expectSuccess(customer.api.put(`/favorites/${targetType}/${target.id}`, {}));
}

/** Publishes a product, saves it as the customer's favorite and returns the product. */
export async function publishFavoriteProduct({ merchant, customer }, productOverrides) {
  const product = await publishProduct(merchant, productOverrides);
  await saveFavorite(customer, 'product', product);
  return product;
}
