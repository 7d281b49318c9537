import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { BackButton } from '../controls/BackButton';
import { AppText } from '../display/AppText';
import { Row } from './Row';
import { TextColumn } from './TextColumn';

/**
 * A light header, with a back button or, when `isRoot`, a large title. `trailing` follows the title;
 * `children` (tabs, a search field) go below it.
 */
export function Header({ title, subtitle, isRoot = false, trailing, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <Row gap="sm" style={styles.titleRow}>
        {!isRoot && <BackButton />}
        <TextColumn style={styles.titles}>
          <AppText
            role="heading"
            variant={isRoot ? 'display' : 'heading'}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </TextColumn>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  titles: { gap: 0, paddingLeft: 2 },
});
