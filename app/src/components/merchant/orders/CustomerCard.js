import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../utils/formatValues';
import { CallButton } from '../../common/controls/CallButton';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** `phone` is null once the customer's account is deleted. */
export function CustomerCard({ phone }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Thumbnail icon="person" tone="indigo" />
        <TextColumn>
          <AppText variant="label">{t('merchantOrders.customer')}</AppText>
          <AppText variant="subheading">
            {phone ? formatPhone(phone) : t('merchantOrders.accountDeleted')}
          </AppText>
        </TextColumn>
        {phone ? <CallButton phone={phone} name={formatPhone(phone)} /> : null}
      </Row>
    </Card>
  );
}
