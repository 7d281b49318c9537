import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function RedeemScreen() {
  return <Screen header={<Header title="Redeem" />} />;
}
