import * as ImagePicker from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useConfirm } from '../../../context/ConfirmContext';
import { showErrorToast } from '../../../utils/toasts';

const MEDIA_TYPES = ['images'];

/** Opens the camera or the photo library, and passes at most `maxCount` assets to `onPick`. */
export function usePhotoPicker({ maxCount, onPick }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function pickAssets(launchPicker, options) {
    try {
      const { canceled, assets } = await launchPicker({ mediaTypes: MEDIA_TYPES, ...options });
      if (canceled) return;
      // The file chooser of older Android versions ignores `selectionLimit`.
      if (assets.length > maxCount) showErrorToast(t('photos.tooMany', { count: maxCount }));
      onPick(assets.slice(0, maxCount));
    } catch {
      showErrorToast(t('photos.unreadable'));
    }
  }

  async function openCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) {
      pickAssets(ImagePicker.launchCameraAsync);
      return;
    }
    const shouldOpenSettings = await confirmAction({
      title: t('photos.cameraDenied.title'),
      message: t('photos.cameraDenied.message'),
      confirmLabel: t('photos.cameraDenied.confirm'),
    });
    if (shouldOpenSettings) Linking.openSettings();
  }

  // The system's photo picker needs no permission.
  function openLibrary() {
    const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    pickAssets(ImagePicker.launchImageLibraryAsync, options);
  }

  return { openCamera, openLibrary };
}
