import { useId } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from './FieldError';

/** A labelled input, textarea or select (`as`) for the form field `name`. */
export function Field({ control, name, label, as: Element = 'input', ...elementProps }) {
  const id = useId();
  const { field, fieldState } = useController({ control, name });
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Element
        id={id}
        aria-invalid={fieldState.invalid}
        aria-describedby={fieldState.invalid ? `${id}-error` : undefined}
        {...field}
        {...elementProps}
      />
      <FieldError id={`${id}-error`} error={fieldState.error} />
    </div>
  );
}
