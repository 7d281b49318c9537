import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { restoreToast } from '../../../utils/toasts';
import { ToastHost } from './ToastHost';

const ANIMATION_MS = 200;
const DISMISSAL_MS = ANIMATION_MS + 250;

// Until a dismissal ends, iOS ignores another presentation, and applies the dismissal of a parent
// modal to its child instead, which leaves the parent covering the app.
let dismissalEndTime = 0;

function getRemainingDismissalMs() {
  return Math.max(0, dismissalEndTime - performance.now());
}

/** The app's only use of react-native-modal. Screens use Sheet or `useConfirm`. */
export function BottomModal({ isVisible, onClose, label, children }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [phase, setPhase] = useState('unopened');

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    const timer = setTimeout(() => setPhase('presented'), getRemainingDismissalMs());
    return () => {
      clearTimeout(timer);
      const delayMs = getRemainingDismissalMs();
      if (delayMs > 0) setTimeout(() => setPhase('dismissed'), delayMs);
      else setPhase('dismissed');
      dismissalEndTime = performance.now() + delayMs + DISMISSAL_MS;
      restoreToast();
    };
  }, [isVisible]);

  if (phase === 'unopened') return null;

  return (
    <Modal
      isVisible={phase === 'presented'}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropOpacity={0.5}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { paddingBottom: insets.bottom },
            !isVisible && styles.closingPanel,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      {/* A native modal covers the toast host of the screen below. */}
      {isVisible && <ToastHost onAction={onClose} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  // The second tap of a double tap would press whichever row has slid under the finger.
  closingPanel: { pointerEvents: 'none' },
});
