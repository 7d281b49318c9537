import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { useRefreshControl } from '../../../hooks/common/useRefreshControl';

/** The padded, scrolling body of a screen. With `query`, pulling down refetches it. */
export function ScrollBody({ query, contentStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        contentStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
