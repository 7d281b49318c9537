import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns `closeScreen`, which goes back
 * without asking; call it after a successful save. With `onClose`, `closeScreen(savedRecord)` calls
 * `onClose(savedRecord)` to navigate instead of going back.
 */
export function useDiscardGuard(hasUnsavedChanges, { onClose } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function closeScreen(savedRecord) {
    isSavedRef.current = true;
    // A slow save can finish after the user has already left.
    if (!navigation.isFocused()) return;
    if (onClose) onClose(savedRecord);
    else navigation.goBack();
  };
}
