import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { FieldError } from './FieldError';

/** The label above a form control, and its error or hint below. */
export function Field({ label, isOptional, hint, error, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Row isSpread canWrap gap="sm">
        <AppText variant="captionStrong">{label}</AppText>
        {isOptional && <AppText variant="caption">{t('common.fields.optional')}</AppText>}
      </Row>
      {children}
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
