import { findCity } from '@milepost/rules/regions';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { formatPhone } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

export function ShopDetailsCard({ shop }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const address = t('common.fullAddress', {
    region: findCity(shop.cityCode)[language],
    detail: shop.address,
  });
  const details = [
    { fieldName: 'address', icon: 'location-outline', value: address },
    { fieldName: 'hours', icon: 'time-outline', value: shop.hours },
    { fieldName: 'phone', icon: 'call-outline', value: formatPhone(shop.phone) },
    { fieldName: 'licenceNo', icon: 'document-text-outline', value: shop.licenceNo },
  ];
  return (
    <Card>
      <AppText variant="label">{t('merchantShop.sections.details')}</AppText>
      {details.map(({ fieldName, icon, value }) => (
        <Row key={fieldName} accessible>
          <Icon name={icon} color={COLORS.textSecondary} />
          <TextColumn>
            <AppText variant="caption">{t(`merchantShop.fields.${fieldName}`)}</AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </TextColumn>
        </Row>
      ))}
    </Card>
  );
}
