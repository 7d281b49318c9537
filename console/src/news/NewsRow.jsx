import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { getMediaUrl } from '../api/httpClient';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { FieldError } from '../components/FieldError';
import { StatusBadge } from '../components/StatusBadge';
import { formatTimestamp } from '../utils/formatTimestamp';
import { useRestoreNews, useWithdrawNews } from './queries';

export function NewsRow({ news }) {
  const { t } = useTranslation();
  const withdrawNews = useWithdrawNews(news.id);
  const restoreNews = useRestoreNews(news.id);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  function closeDialog() {
    setIsWithdrawing(false);
    withdrawNews.reset();
  }

  return (
    <div className="news-row">
      {news.coverKey ? (
        <img className="cover" src={getMediaUrl(news.coverKey, 'thumb')} alt="" />
      ) : (
        <div className="cover" />
      )}
      <div className="news-summary">
        <strong>{news.title}</strong>
        <p className="secondary excerpt">{news.body}</p>
        <div className="row">
          <StatusBadge status={news.status} />
          <small>{formatTimestamp(news.publishedAt)}</small>
        </div>
        <FieldError error={restoreNews.error} />
      </div>
      <div className="actions">
        <Link to={`/news/${news.id}`} className="button">
          {t('news.edit')}
        </Link>
        {news.status === 'Withdrawn' ? (
          <button
            type="button"
            className="button tone-green"
            disabled={restoreNews.isPending}
            onClick={() => restoreNews.mutate()}
          >
            {t('news.restore')}
          </button>
        ) : (
          <button type="button" className="button tone-red" onClick={() => setIsWithdrawing(true)}>
            {t('news.withdraw')}
          </button>
        )}
      </div>
      {isWithdrawing && (
        <ConfirmDialog
          title={t('news.withdrawTitle')}
          message={t('news.withdrawMessage', { title: news.title })}
          confirmLabel={t('news.withdraw')}
          mutation={withdrawNews}
          onConfirm={() => withdrawNews.mutate(undefined, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
