import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { TabStrip } from '../../common/controls/TabStrip';
import { AppText } from '../../common/display/AppText';

function renderTab({ label }, isSelected) {
  return (
    <View style={[styles.label, isSelected && styles.selectedLabel]}>
      <AppText variant="button" color={isSelected ? COLORS.text : COLORS.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

/** `value` is 'offers' or 'reviews'. */
export function ShopTabs({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <TabStrip
      options={[
        { value: 'offers', label: t('shops.offers') },
        { value: 'reviews', label: t('reviews.title') },
      ]}
      value={value}
      onChange={onChange}
      renderTab={renderTab}
      tabStyle={styles.tab}
    />
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1 },
  label: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: COLORS.line,
  },
  selectedLabel: { borderBottomColor: COLORS.accent },
});
