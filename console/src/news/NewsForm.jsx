import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { ErrorNotice } from '../components/ErrorNotice';
import { Field } from '../components/Field';
import { PageHeader } from '../components/PageHeader';
import { CoverCard } from './CoverCard';
import { deleteDraft } from './drafts';
import { LinkCard } from './LinkCard';
import { useSaveNews, useUploadCover } from './queries';
import { TimingCard } from './TimingCard';
import { useNewsForm } from './useNewsForm';

/** Enter in an input would otherwise publish an unfinished item. */
function preventImplicitSubmit(event) {
  const isTextInput = event.target.matches('input:not([type="file"])');
  if (event.key === 'Enter' && isTextInput) event.preventDefault();
}

/** Edits `news`, or writes a new item without it. */
export function NewsForm({ news }) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const { form, isDraftRestored } = useNewsForm(news);
  const { control, formState, handleSubmit, watch } = form;
  const saveNews = useSaveNews(news?.id);
  const coverUpload = useUploadCover();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasUnsavedChanges = formState.isDirty || isDraftRestored;

  function submitNews(body) {
    saveNews.mutate(body, { onSuccess: () => navigate('/news') });
  }

  function discardChanges() {
    deleteDraft(news?.id);
    navigate('/news');
  }

  return (
    <>
      <form
        className="stack"
        noValidate
        onKeyDown={preventImplicitSubmit}
        onSubmit={handleSubmit(submitNews)}
      >
        <PageHeader
          title={news ? t('news.editTitle') : t('news.write')}
          subtitle={t('news.subtitle')}
        >
          <button
            type="button"
            className="button"
            onClick={hasUnsavedChanges ? () => setIsDiscarding(true) : discardChanges}
          >
            {t('actions.cancel')}
          </button>
          <button className="button primary" disabled={saveNews.isPending || coverUpload.isPending}>
            {t(`news.submit.${news ? 'edit' : watch('timing')}`)}
          </button>
        </PageHeader>
        {isDraftRestored && <p className="notice tone-indigo">{t('news.draftRestored')}</p>}
        <ErrorNotice error={saveNews.error} />
        <div className="news-form">
          <div className="card stack">
            <Field control={control} name="title" label={t('news.fields.title')} />
            <Field
              control={control}
              name="body"
              label={t('news.fields.body')}
              as="textarea"
              rows={18}
            />
          </div>
          <div className="stack">
            <TimingCard control={control} />
            <LinkCard control={control} />
            <CoverCard control={control} upload={coverUpload} />
          </div>
        </div>
      </form>
      {isDiscarding && (
        <ConfirmDialog
          title={t('news.discardTitle')}
          message={t('news.discardMessage')}
          confirmLabel={t('news.discard')}
          onConfirm={discardChanges}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
