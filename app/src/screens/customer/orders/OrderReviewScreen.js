import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function OrderReviewScreen() {
  return <Screen header={<Header title="OrderReview" />} />;
}
