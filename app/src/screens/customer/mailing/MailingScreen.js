import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';

// PLACEHOLDER
export function MailingScreen() {
  return <Screen header={<Header title="Mailing" />} />;
}
