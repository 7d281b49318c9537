import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { RequestError } from '../../../api/RequestError';
import { FilePartContext } from '../../../context/FilePartContext';
import { resizeToJpeg } from '../../../utils/resizeToJpeg';
import { showErrorToast } from '../../../utils/toasts';

const UPLOAD_TIMEOUT_MS = 120_000;

function postPhoto(filePart, config) {
  const formData = new FormData();
  formData.append('file', filePart);
  // Only XMLHttpRequest reports upload progress and accepts React Native's file parts.
  return api.post('/media', formData, { adapter: 'xhr', timeout: UPLOAD_TIMEOUT_MS, ...config });
}

/**
 * Resizes and uploads the local `photo` on mount, then calls `onUploaded(key)`. Unmounting cancels
 * the upload. `progress` runs from 0 to 1.
 */
export function usePhotoUpload({ photo, purpose, onUploaded }) {
  const { t } = useTranslation();
  const createFilePart = useContext(FilePartContext);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const uploadPhoto = useEffectEvent(async (signal) => {
    try {
      const filePart = await createFilePart(await resizeToJpeg(photo.uri));
      const { key } = await postPhoto(filePart, {
        params: { purpose },
        signal,
        onUploadProgress: (event) => setProgress(event.progress ?? 0),
      });
      onUploaded(key);
    } catch (error) {
      if (signal.aborted) return;
      showErrorToast(error instanceof RequestError ? error.message : t('photos.unreadable'));
      setProgress(0);
      setHasFailed(true);
    }
  });

  useEffect(() => {
    if (hasFailed) return undefined;
    const controller = new AbortController();
    uploadPhoto(controller.signal);
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is never a dependency.
  }, [hasFailed]);

  return { progress, hasFailed, retryUpload: () => setHasFailed(false) };
}
