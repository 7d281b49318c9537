import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { hideToast } from '../../../utils/toasts';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';

export function ToastMessage({ message, isError, action, onAction }) {
  function runAction() {
    hideToast();
    onAction?.();
    action.onPress();
  }

  return (
    <Row
      testID="toast"
      role="alert"
      gap="sm"
      style={[styles.toast, isError && styles.error, !action && styles.passThrough]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={COLORS.onFill} />
      <AppText variant="bodyStrong" color={COLORS.onFill} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="button" color={COLORS.onFillAccent}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.darkFill,
    boxShadow: SHADOWS.floating,
  },
  error: { backgroundColor: COLORS.dangerFill },
  passThrough: { pointerEvents: 'none' },
  message: { paddingVertical: SPACING.md },
  action: { justifyContent: 'center', paddingLeft: SPACING.sm },
});
