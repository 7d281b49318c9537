import { countCharacters } from '@milepost/rules/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, MAX_FONT_SCALE, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field } from './Field';
import { inputStyles } from './inputStyles';

/**
 * The text input for the form field `name`. `characterLimit` shows a counter without cutting the
 * text; `leadingButton` precedes the input, and `unit` and `trailingButton` follow it. Other props
 * go to TextInput.
 */
export function TextField({
  control,
  name,
  label,
  isOptional,
  hint,
  icon,
  unit,
  leadingButton,
  trailingButton,
  characterLimit,
  multiline,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(field.value ?? '');
  const characterCount = characterLimit ? countCharacters(text.trim()) : 0;

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={fieldState.error?.message}
      style={style}
    >
      <View
        style={[
          inputStyles.box,
          trailingButton && inputStyles.boxWithButton,
          isFocused && inputStyles.focusedBox,
          fieldState.error && inputStyles.invalidBox,
        ]}
      >
        {leadingButton}
        {icon && <Icon name={icon} color={COLORS.textSecondary} />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={text}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          placeholderTextColor={COLORS.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[inputStyles.text, multiline && styles.multiline]}
          {...inputProps}
        />
        {unit ? <AppText variant="caption">{unit}</AppText> : null}
        {trailingButton}
      </View>
      {characterLimit ? (
        <AppText
          variant="caption"
          align="right"
          color={characterCount > characterLimit ? COLORS.danger : COLORS.textSecondary}
        >
          {`${characterCount} / ${characterLimit}`}
        </AppText>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
