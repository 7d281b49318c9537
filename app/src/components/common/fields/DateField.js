import { dateSchema } from '@milepost/rules/fields/dates';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../overlays/Sheet';
import { Calendar } from './Calendar';
import { TextField } from './TextField';

/** A date that is typed or picked from a calendar. Validate it with `dateSchema`. */
export function DateField({ control, name, label, ...fieldProps }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(date) {
    field.onChange(date);
    setIsCalendarOpen(false);
  }

  return (
    <>
      <TextField
        control={control}
        name={name}
        label={label}
        placeholder={t('common.fields.datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        trailingButton={
          <IconButton
            variant="plain"
            icon="calendar-outline"
            label={t('common.fields.openCalendar', { label })}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
        {...fieldProps}
      />
      <Sheet isVisible={isCalendarOpen} onClose={() => setIsCalendarOpen(false)} title={label}>
        <Calendar selectedDate={dateSchema.safeParse(field.value).data} onSelect={selectDate} />
      </Sheet>
    </>
  );
}
