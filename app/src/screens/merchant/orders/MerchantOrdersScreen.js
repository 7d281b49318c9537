import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function MerchantOrdersScreen() {
  return <Screen header={<Header title="MerchantOrders" isRoot />} />;
}
