import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMediaUrl } from '../api/httpClient';
import { FieldError } from '../components/FieldError';
import { COVER_LIMIT_MB } from './queries';

/** Sets `coverKey` to the result of the `upload` mutation. */
export function CoverCard({ control, upload }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'coverKey' });
  const chooseLabel = field.value ? t('news.cover.replace') : t('news.cover.choose');

  function uploadFile({ target }) {
    const [file] = target.files;
    if (!file) return;
    upload.mutate(file, { onSuccess: ({ key }) => field.onChange(key) });
    // Clearing the input lets the same file be chosen again after a failure.
    target.value = '';
  }

  return (
    <div className="card">
      <fieldset className="field">
        <legend>{t('news.cover.label')}</legend>
        {field.value && (
          <img className="cover" src={getMediaUrl(field.value)} alt={t('news.cover.label')} />
        )}
        <small>{t('news.cover.hint', { limitMb: COVER_LIMIT_MB })}</small>
        <FieldError error={upload.error} />
        <div className="row spread">
          <label className="button">
            <input
              type="file"
              className="overlay-input"
              accept="image/jpeg,image/png,image/webp"
              disabled={upload.isPending}
              onChange={uploadFile}
            />
            {upload.isPending ? t('news.cover.uploading') : chooseLabel}
          </label>
          {field.value && (
            <button type="button" className="button link" onClick={() => field.onChange(null)}>
              {t('news.cover.remove')}
            </button>
          )}
        </div>
      </fieldset>
    </div>
  );
}
