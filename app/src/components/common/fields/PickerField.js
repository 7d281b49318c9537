import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field } from './Field';
import { inputStyles } from './inputStyles';

/** Looks like a text field, shows `displayValue`, and opens a picker on press. */
export function PickerField({ displayValue, placeholder, onPress, ...fieldProps }) {
  const text = displayValue || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text}`}
        onPress={() => onPress()}
        style={[inputStyles.box, fieldProps.error && inputStyles.invalidBox]}
      >
        <AppText color={displayValue ? COLORS.text : COLORS.textSecondary} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color={COLORS.textSecondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
