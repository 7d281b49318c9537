import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ToastMessage } from './ToastMessage';

const HEADER_CLEARANCE = 72;
const TOAST_CONFIG = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}
