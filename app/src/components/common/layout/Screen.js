import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { ConnectionBanner } from '../feedback/ConnectionBanner';

/** The frame of every screen. `query` is its main data, whose age the offline banner states. */
export function Screen({ header, footer, query, children }) {
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ConnectionBanner query={query} isUnderStatusBar={!header} />
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
});
