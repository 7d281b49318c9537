import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastMessage } from './ToastMessage';

const HEADER_CLEARANCE = 72;

/** `onAction` runs before a toast's action, which may open a screen that a modal would cover. */
export function ToastHost({ onAction }) {
  const insets = useSafeAreaInsets();
  const config = {
    message: ({ isVisible, props }) =>
      isVisible ? <ToastMessage {...props} onAction={onAction} /> : null,
  };
  return <Toast type="message" config={config} topOffset={insets.top + HEADER_CLEARANCE} />;
}
