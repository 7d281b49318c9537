import { useApiQuery } from '../../common/useApiQuery';
import { useUnusedCoupons } from '../coupons/useUnusedCoupons';

/** Reads `offer`, which is `{ product, heldCoupons }`. Until then, `query` is the one still awaited. */
export function useCheckoutOffer(productId) {
  const productQuery = useApiQuery(`/products/${productId}`);
  const product = productQuery.data;
  const couponsQuery = useUnusedCoupons({ shopId: product?.shopId, enabled: Boolean(product) });

  if (!product) return { query: productQuery };
  if (!couponsQuery.data) return { query: couponsQuery };
  return {
    offer: { product, heldCoupons: couponsQuery.data.items },
    isDelisted: productQuery.error?.status === 404,
    query: productQuery,
  };
}
