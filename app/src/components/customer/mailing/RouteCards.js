import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressPickerCard } from '../addresses/AddressPickerCard';

/** The sender's and the recipient's address pickers. */
export function RouteCards({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const sender = useController({ control, name: 'senderAddressId' });
  const recipient = useController({ control, name: 'recipientAddressId' });

  function changeSender(addressId) {
    if (addressId === sender.field.value) return;
    sender.field.onChange(addressId);
    // useMailingForm then chooses the shop nearest to the new address.
    setValue('shopId', null);
  }

  return (
    <>
      <AddressPickerCard
        label={t('mailing.sender')}
        addressId={sender.field.value}
        onChange={changeSender}
        error={sender.fieldState.error?.message}
      />
      <AddressPickerCard
        label={t('mailing.recipient')}
        addressId={recipient.field.value}
        onChange={recipient.field.onChange}
        error={recipient.fieldState.error?.message}
      />
    </>
  );
}
