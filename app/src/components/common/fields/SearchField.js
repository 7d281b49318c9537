import { useTranslation } from 'react-i18next';
import { TEXT_LIMITS } from '@milepost/rules/limits';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Row';
import { inputStyles } from './inputStyles';

/** `placeholder` is also the accessible name. */
export function SearchField({ value, onChangeText, placeholder, autoFocus }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.box}>
      <Icon name="search" size={18} color={COLORS.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textSecondary}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.name}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceMuted,
  },
});
