import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

/** Renders only once the account is known to have no car. */
export function AddCarCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoCar = useCars().data?.items.length === 0;
  if (!hasNoCar) return null;

  return (
    <Card onPress={() => navigation.navigate('CarForm')}>
      <Row>
        <Thumbnail icon="car-sport" tone="accent" />
        <TextColumn>
          <AppText variant="subheading">{t('home.addCar.title')}</AppText>
          <AppText variant="caption">{t('home.addCar.message')}</AppText>
        </TextColumn>
        <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
      </Row>
    </Card>
  );
}
