import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

export function FigureCard({ label, value, icon, tone, testID }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="label">{label}</AppText>
      <Row isSpread gap="sm">
        <AppText testID={testID} variant="priceLarge" maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
        <Thumbnail icon={icon} tone={tone} size={36} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '45%', gap: SPACING.xs } });
