import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/common/controls/Touchable';
import { AppText } from '../components/common/display/AppText';
import { CountBadge } from '../components/common/display/CountBadge';
import { Icon } from '../components/common/display/Icon';
import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';

/** Renders each tab from its screen's `icon` and `badgeCount` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();

  // useScrollToTop listens for tabPress.
  function handleTabPress({ key, name, params }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View
      testID="tab-bar"
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { icon, badgeCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.accent : COLORS.textSecondary;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleTabPress(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${route.name}`)}
            </AppText>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.xs },
  badge: { position: 'absolute', top: 6, left: '56%' },
});
