import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { ShopWelcome } from './ShopWelcome';

/** The body of a Screen: `children` once the merchant has a shop, else the way to register one. */
export function ShopRequired({ children }) {
  const shopQuery = useMerchantShop();
  if (shopQuery.data) return children;
  if (shopQuery.data === undefined) return <QueryFallback query={shopQuery} />;
  return (
    <ScrollBody query={shopQuery}>
      <ShopWelcome />
    </ScrollBody>
  );
}
