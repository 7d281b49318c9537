import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import {
  COLORS,
  INPUT_TEXT,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { FieldError } from '../../common/fields/FieldError';
import { Card } from '../../common/layout/Card';

/** Edits the form field `note`. */
export function NoteCard({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'note' });
  return (
    <Card style={styles.card}>
      <AppText variant="label">{t('checkout.note.label')}</AppText>
      <TextInput
        ref={field.ref}
        aria-label={t('checkout.note.label')}
        value={field.value}
        onChangeText={field.onChange}
        placeholder={t('checkout.note.placeholder')}
        placeholderTextColor={COLORS.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        style={styles.input}
      />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  input: {
    ...INPUT_TEXT,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    paddingTop: SPACING.sm,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
