import { StyleSheet, View } from 'react-native';

/** Stacks lines of text in the remaining width of a Row. */
export function TextColumn({ style, children }) {
  return <View style={[styles.column, style]}>{children}</View>;
}

const styles = StyleSheet.create({ column: { flex: 1, gap: 2 } });
