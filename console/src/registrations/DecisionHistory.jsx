import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../components/StatusBadge';
import { formatTimestamp } from '../utils/formatTimestamp';

export function DecisionHistory({ decisions }) {
  const { t } = useTranslation();
  return (
    <>
      <h3>{t('registrations.decisions')}</h3>
      <ul className="stack">
        {decisions.map(({ id, status, administratorUsername, decidedAt, reason }) => (
          <li key={id} className="row decision">
            <StatusBadge status={status} />
            <div>
              <small>
                {administratorUsername} · {formatTimestamp(decidedAt)}
              </small>
              {reason && <p>{reason}</p>}
            </div>
          </li>
        ))}
      </ul>
    </>
  );
}
