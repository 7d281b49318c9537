import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function ProductFormScreen() {
  return <Screen header={<Header title="ProductForm" />} />;
}
