import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { FieldError } from '../fields/FieldError';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { TextColumn } from '../layout/TextColumn';

/** A labelled card that shows the current choice as `children` and opens its picker. */
export function PickerCard({ label, error, onPress, children }) {
  return (
    <Card onPress={() => onPress()} style={styles.card}>
      <AppText variant="label">{label}</AppText>
      <Row gap="sm">
        <TextColumn>{children}</TextColumn>
        <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
