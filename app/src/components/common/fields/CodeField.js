import { normalizeInput } from '@milepost/rules/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { COLORS, FONT_FAMILIES } from '../../../constants/theme';
import { Field } from './Field';

const CODE_LENGTH = 6;

function extractCode(text) {
  return normalizeInput(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Six digit cells for the form field `name`. The library's cells only display the code: as inputs
 * they truncate a paste, throw on Backspace after a skipped cell, and have no label. One transparent
 * input above them receives typing, pasting and SMS autofill.
 */
export function CodeField({ control, name, label, hint, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code = field.value;

  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  const inactiveColor = fieldState.error ? COLORS.danger : COLORS.line;
  const borderColors = Array.from({ length: CODE_LENGTH }, (_, index) =>
    index === activeIndex ? COLORS.text : inactiveColor,
  );

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View>
        <View aria-hidden>
          <OtpTextInput
            key={code}
            defaultValue={code}
            inputCount={CODE_LENGTH}
            disabled
            tabIndex={-1}
            allowFontScaling={false}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={styles.cells}
            textInputStyle={styles.cell}
          />
        </View>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={code}
          onChangeText={(text) => field.onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: 6 },
  cell: {
    flex: 1,
    width: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: 14,
    fontFamily: FONT_FAMILIES[800],
    fontWeight: 'normal',
    color: COLORS.text,
    backgroundColor: COLORS.surface,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: COLORS.transparent },
});
