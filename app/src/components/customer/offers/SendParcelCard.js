import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

export function SendParcelCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Mailing')} style={styles.card}>
      <Row>
        <Thumbnail icon="paper-plane" tone="green" />
        <TextColumn>
          <AppText variant="subheading" color={COLORS.onFill}>
            {t('offers.sendParcel.title')}
          </AppText>
          <AppText variant="caption" color={COLORS.onFillSecondary}>
            {t('offers.sendParcel.message')}
          </AppText>
        </TextColumn>
        <Icon name="chevron-forward" size={18} color={COLORS.onFill} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: COLORS.darkFill } });
