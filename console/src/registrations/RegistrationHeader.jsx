import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../components/ErrorNotice';
import { StatusBadge } from '../components/StatusBadge';
import { useDecision } from './queries';
import { RejectDialog } from './RejectDialog';

/** The shop's name and status, with the decisions that are open to it. */
export function RegistrationHeader({ shop }) {
  const { t } = useTranslation();
  const decision = useDecision(shop);
  const [isRejecting, setIsRejecting] = useState(false);
  const rejectionType = shop.status === 'Approved' ? 'remove' : 'reject';

  function openRejectDialog() {
    decision.reset();
    setIsRejecting(true);
  }

  return (
    <>
      <div className="row spread">
        <div className="row">
          <h2>{shop.name}</h2>
          <span role="status">
            <StatusBadge status={shop.status} />
          </span>
        </div>
        <div className="actions">
          {shop.status !== 'Rejected' && (
            <button
              type="button"
              className="button tone-red"
              disabled={decision.isPending}
              onClick={openRejectDialog}
            >
              {t(`registrations.${rejectionType}`)}
            </button>
          )}
          {shop.status !== 'Approved' && (
            <button
              type="button"
              className="button primary"
              disabled={decision.isPending}
              onClick={() => decision.mutate({ action: 'approve' })}
            >
              {t('registrations.approve')}
            </button>
          )}
        </div>
      </div>
      {!isRejecting && <ErrorNotice error={decision.error} />}
      <RejectDialog
        isOpen={isRejecting}
        title={shop.name}
        message={t(`registrations.${rejectionType}Message`)}
        confirmLabel={t(`registrations.${rejectionType}`)}
        decision={decision}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
