import { SHOP_STATUSES } from '@milepost/rules/enums';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'wouter';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { PageHeader } from '../components/PageHeader';
import { REGISTRATIONS_PATH } from './queries';
import { RegistrationDetail } from './RegistrationDetail';
import { RegistrationRow } from './RegistrationRow';

export function RegistrationsPage({ params: { shopId } }) {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const status = SHOP_STATUSES.find((value) => value === searchParams.get('status')) ?? 'Submitted';

  return (
    <>
      <PageHeader title={t('registrations.title')} subtitle={t('registrations.subtitle')} />
      <div className="registrations">
        <div className="card stack registration-list">
          <nav className="segments" aria-label={t('registrations.statusFilter')}>
            {SHOP_STATUSES.map((value) => (
              <Link
                key={value}
                to={`/registrations?status=${value}`}
                aria-current={value === status}
              >
                {t(`statuses.${value}`)}
              </Link>
            ))}
          </nav>
          <PagedList
            path={REGISTRATIONS_PATH}
            params={{ status }}
            renderItem={(shop) => <RegistrationRow shop={shop} isSelected={shop.id === shopId} />}
            emptyState={
              <EmptyState
                title={t(`registrations.empty.${status}.title`)}
                message={t(`registrations.empty.${status}.message`)}
              />
            }
          />
        </div>
        <article className="card stack">
          {shopId ? (
            <RegistrationDetail key={shopId} shopId={shopId} />
          ) : (
            <EmptyState
              title={t('registrations.noSelection.title')}
              message={t('registrations.noSelection.message')}
            />
          )}
        </article>
      </div>
    </>
  );
}
