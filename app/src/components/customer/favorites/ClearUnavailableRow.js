import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useClearUnavailableFavorites } from '../../../hooks/customer/favorites/useClearUnavailableFavorites';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

export function ClearUnavailableRow({ unavailableCount }) {
  const { t } = useTranslation();
  const { clearFavorites, isClearing } = useClearUnavailableFavorites(unavailableCount);
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText variant="caption">
          {t('favorites.clear.summary', { count: unavailableCount })}
        </AppText>
        <Button
          isCompact
          requiresNetwork
          variant="link"
          title={t('favorites.clear.action')}
          isLoading={isClearing}
          onPress={clearFavorites}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
