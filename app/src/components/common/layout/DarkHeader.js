import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../../constants/theme';

/** A dark header with a rounded foot. Its text uses the `onFill` colours. */
export function DarkHeader({ style, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.lg }, style]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingBottom: 20,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    backgroundColor: COLORS.darkFill,
  },
});
