import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

/** Confirms a destructive action. `children` are its form fields; `mutation` is its request. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form className="stack" noValidate onSubmit={handleSubmit}>
        <p className="secondary">{message}</p>
        {children}
        <ErrorNotice error={mutation?.error} />
        <div className="actions">
          <button type="button" className="button" onClick={onClose}>
            {t('actions.cancel')}
          </button>
          <button className="button danger" disabled={mutation?.isPending}>
            {confirmLabel}
          </button>
        </div>
      </form>
    </Dialog>
  );
}
