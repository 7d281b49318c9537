import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../overlays/OptionSheet';
import { PickerField } from './PickerField';

/** Sets the form field `name` to one of `options`, which is `[{ value, label, subtitle? }]`. */
export function SelectField({ control, name, options, label, ...pickerProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        displayValue={options.find((option) => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...pickerProps}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
