import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function ShopsScreen() {
  return <Screen header={<Header title="Shops" isRoot />} />;
}
