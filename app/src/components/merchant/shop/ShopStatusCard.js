import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { RejectionNotice } from './RejectionNotice';
import { SHOP_STATUS_APPEARANCE } from './statusAppearance';

export function ShopStatusCard({ shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row accessible aria-live="polite">
        <Thumbnail {...SHOP_STATUS_APPEARANCE[shop.status]} />
        <TextColumn>
          <AppText variant="subheading">{t(`merchantShop.statusTitles.${shop.status}`)}</AppText>
          <AppText variant="caption">{t(`merchantShop.statusMessages.${shop.status}`)}</AppText>
        </TextColumn>
      </Row>
      {shop.status === 'Rejected' && (
        <>
          <RejectionNotice shop={shop} />
          <Button
            title={t('merchantShop.editAndResubmit')}
            onPress={() => navigation.navigate('ShopForm')}
          />
        </>
      )}
    </Card>
  );
}
