import { OptionRow } from '../controls/OptionRow';
import { Sheet } from './Sheet';

/** A single-choice picker. `options` is `[{ value, label, subtitle?, leading? }]`. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.subtitle}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}
