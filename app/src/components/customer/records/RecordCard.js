import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { IconButton } from '../../common/controls/IconButton';
import { Badge } from '../../common/display/Badge';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

/** The card of a car or an address. Its menu button overlays it, as controls cannot be nested. */
export function RecordCard({ heading, isDefault, menuLabel, onPress, onOpenMenu, children }) {
  const { t } = useTranslation();
  return (
    <View>
      <Card testID="record-card" onPress={() => onPress()} style={styles.card}>
        <Row canWrap gap="sm" style={styles.heading}>
          {heading}
          {isDefault && <Badge label={t('common.default')} />}
        </Row>
        {children}
      </Card>
      <IconButton
        icon="ellipsis-horizontal"
        label={menuLabel}
        onPress={() => onOpenMenu()}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  heading: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: MIN_TOUCH_SIZE + SPACING.sm,
  },
  menuButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
