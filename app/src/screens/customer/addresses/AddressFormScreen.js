import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function AddressFormScreen() {
  return <Screen header={<Header title="AddressForm" />} />;
}
