import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TextColumn } from '../layout/TextColumn';

export function CheckboxField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  const isChecked = Boolean(field.value);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => field.onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? COLORS.accent : COLORS.textSecondary}
      />
      <TextColumn>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </TextColumn>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
