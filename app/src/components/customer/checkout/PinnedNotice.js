import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { Notice } from '../../common/feedback/Notice';

/** A Notice between a form's scroll view and its footer, so it is visible at any scroll offset. */
export function PinnedNotice({ message, ...noticeProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <Notice icon="alert-circle" message={message} {...noticeProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
