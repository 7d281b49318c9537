import { listPickupSlots } from '@milepost/rules/mailing';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRelativeDate } from '../../../utils/formatDates';
import { Chips } from '../../common/controls/Chips';
import { PickerField } from '../../common/fields/PickerField';
import { OptionSheet } from '../../common/overlays/OptionSheet';

function formatTimeRange({ startTime, endTime }) {
  return `${startTime}–${endTime}`;
}

/** Sets `pickupAt`. A drafted slot that has passed displays as no choice. */
export function PickupField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'pickupAt' });
  const [isOpen, setIsOpen] = useState(false);
  const [requestedDate, setRequestedDate] = useState(null);

  const slots = listPickupSlots(Date.now());
  const selectedSlot = slots.find((slot) => slot.pickupAt === field.value);
  const dates = [...new Set(slots.map((slot) => slot.date))];
  const displayedDate = dates.includes(requestedDate) ? requestedDate : dates[0];

  function openSheet() {
    setRequestedDate(selectedSlot?.date);
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={t('mailing.pickup')}
        placeholder={t('mailing.pickupPlaceholder')}
        displayValue={
          selectedSlot &&
          `${formatRelativeDate(selectedSlot.date)} ${formatTimeRange(selectedSlot)}`
        }
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('mailing.pickup')}
        toolbar={
          <Chips
            options={dates.map((date) => ({ value: date, label: formatRelativeDate(date) }))}
            value={displayedDate}
            onChange={setRequestedDate}
          />
        }
        options={slots
          .filter((slot) => slot.date === displayedDate)
          .map((slot) => ({ value: slot.pickupAt, label: formatTimeRange(slot) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
