import { useController } from 'react-hook-form';

/** Radio buttons that set the form field `name` to one of `values`. */
export function SegmentedField({ control, name, label, values, getValueLabel }) {
  const { field } = useController({ control, name });
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {values.map((value) => (
          <label key={value}>
            <input
              type="radio"
              className="overlay-input"
              name={name}
              checked={field.value === value}
              onChange={() => field.onChange(value)}
            />
            {getValueLabel(value)}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
