import { useController } from 'react-hook-form';
import { SegmentedTabs } from '../controls/SegmentedTabs';
import { Field } from './Field';

/** Like SelectField, for two or three short `options`. */
export function SegmentedField({ control, name, options, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <SegmentedTabs options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
