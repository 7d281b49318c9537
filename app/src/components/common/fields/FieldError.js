import { COLORS } from '../../../constants/theme';
import { AppText } from '../display/AppText';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={COLORS.danger}>
      {message}
    </AppText>
  );
}
