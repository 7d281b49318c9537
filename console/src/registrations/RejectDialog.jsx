import { shopRejectionSchema } from '@milepost/rules/schemas/shop';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Field } from '../components/Field';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { isStaleVersionError } from './queries';

const reasonSchema = shopRejectionSchema.pick({ reason: true });

/** Stays mounted while closed, so the typed reason survives a second look at the details. */
export function RejectDialog({ isOpen, decision, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useSchemaForm(reasonSchema, { reason: '' });

  function rejectShop({ reason }) {
    decision.mutate(
      { action: 'reject', reason },
      {
        onSuccess() {
          reset();
          onClose();
        },
        onError(error) {
          if (isStaleVersionError(error)) onClose();
        },
      },
    );
  }

  if (!isOpen) return null;
  return (
    <ConfirmDialog
      mutation={decision}
      onConfirm={handleSubmit(rejectShop)}
      onClose={onClose}
      {...dialogProps}
    >
      <Field
        control={control}
        name="reason"
        label={t('registrations.reason')}
        as="textarea"
        rows={3}
      />
    </ConfirmDialog>
  );
}
