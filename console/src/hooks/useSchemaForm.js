import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@milepost/rules/issues';
import { useForm } from 'react-hook-form';
import { i18n } from '../locales/i18n';

export function useSchemaForm(schema, defaultValues) {
  const resolver = zodResolver(schema, { error: (issue) => describeIssue(issue, i18n.language) });
  return useForm({ resolver, defaultValues });
}
