import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

const STEPS = [
  { name: 'register', icon: 'document-text', tone: 'accent' },
  { name: 'approval', icon: 'shield-checkmark', tone: 'indigo' },
  { name: 'sell', icon: 'pricetags', tone: 'green' },
];

/** Invites a merchant without a shop to register one. */
export function ShopWelcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppText variant="title">{t('merchantShop.welcome.title')}</AppText>
      <AppText color={COLORS.textSecondary} style={styles.message}>
        {t('merchantShop.welcome.message')}
      </AppText>
      {STEPS.map(({ name, icon, tone }) => (
        <Row key={name} accessible>
          <Thumbnail icon={icon} tone={tone} />
          <TextColumn>
            <AppText variant="bodyStrong">{t(`merchantShop.welcome.${name}.title`)}</AppText>
            <AppText variant="caption">{t(`merchantShop.welcome.${name}.detail`)}</AppText>
          </TextColumn>
        </Row>
      ))}
      <Button title={t('merchantShop.register')} onPress={() => navigation.navigate('ShopForm')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20 },
  message: { marginTop: -SPACING.sm },
});
