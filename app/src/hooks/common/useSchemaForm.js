import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@milepost/rules/issues';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useLanguage } from '../../context/LanguageContext';
import { saveDraft, selectDraft } from '../../store/draftsSlice';

/**
 * Returns a react-hook-form instance validated by the zod `schema`. With `draftKey`, the values are
 * saved as they change and restored on mount, until the caller dispatches `deleteDraft(draftKey)`.
 * Other options go to `useForm`.
 */
export function useSchemaForm(schema, { defaultValues, draftKey, ...formOptions }) {
  const store = useStore();
  const language = useLanguage();
  const form = useForm({
    ...formOptions,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, language) }),
    defaultValues: { ...defaultValues, ...selectDraft(store.getState(), draftKey) },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      // The store freezes what it receives, while the form mutates its values.
      callback: ({ values }) =>
        store.dispatch(saveDraft({ draftKey, values: structuredClone(values) })),
    });
  }, [draftKey, store, subscribe]);

  return form;
}
