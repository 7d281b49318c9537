import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function CarDetailScreen() {
  return <Screen header={<Header title="CarDetail" />} />;
}
