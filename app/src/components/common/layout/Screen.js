import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { ConnectionBanner } from '../feedback/ConnectionBanner';

/** The frame of every screen. `query` is its main data, whose age the offline banner states. */
export function Screen({ header, footer, query, children }) {
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {header && <ConnectionBanner query={query} />}
      <View style={styles.body}>{children}</View>
      {/* Without a header, a photo extends under the status bar and leaves no room above it. */}
      {!header && <ConnectionBanner query={query} isAtBottomEdge={!footer} />}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
});
