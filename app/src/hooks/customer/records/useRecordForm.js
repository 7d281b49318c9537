import { useState } from 'react';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { showToast } from '../../../utils/toasts';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useSchemaForm } from '../../common/useSchemaForm';

/**
 * The form of a screen that edits `record`, or adds one when it is undefined. An edit sends only
 * what differs from `initialRecord`, so it cannot undo a change that arrived while it was open.
 */
export function useRecordForm(schema, { record, defaultValues, savedMessage }) {
  const [initialRecord] = useState(record);
  const form = useSchemaForm(schema, { defaultValues });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  function saveValues(mutation, values) {
    const variables = initialRecord
      ? { id: initialRecord.id, ...pickChangedFields(values, initialRecord) }
      : values;
    mutation.mutate(variables, {
      onSuccess() {
        showToast(savedMessage);
        closeScreen();
      },
    });
  }

  return { form, initialRecord, saveValues };
}
