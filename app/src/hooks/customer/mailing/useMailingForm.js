import { findDistrict } from '@milepost/rules/regions';
import { mailingOrderSchema } from '@milepost/rules/schemas/mailing';
import { listParcelShops } from '@milepost/rules/shopSelection';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../common/useSchemaForm';
import { useAddresses } from '../addresses/useAddresses';
import { useCityShops } from '../shops/useCityShops';

const DEFAULT_VALUES = {
  senderAddressId: null,
  recipientAddressId: null,
  parcelType: 'package',
  weightKg: '',
  pickupAt: null,
  shopId: null,
  note: '',
};

/**
 * Returns the drafted `form`, with the default address as its sender and the nearest shop chosen.
 * `parcelShops` is undefined until there is a sender and `shopsQuery` has loaded.
 */
export function useMailingForm({ draftKey, initialValues }) {
  const form = useSchemaForm(mailingOrderSchema, {
    defaultValues: { ...DEFAULT_VALUES, ...initialValues },
    draftKey,
  });
  const { control, setValue, clearErrors } = form;
  const [senderId, recipientId, shopId] = useWatch({
    control,
    name: ['senderAddressId', 'recipientAddressId', 'shopId'],
  });

  const addresses = useAddresses().data?.items;
  const defaultAddressId = addresses?.find((address) => address.isDefault)?.id;
  useEffect(() => {
    if (senderId || !defaultAddressId || defaultAddressId === recipientId) return;
    setValue('senderAddressId', defaultAddressId);
  }, [senderId, recipientId, defaultAddressId, setValue]);

  const sender = addresses?.find((address) => address.id === senderId);
  const senderCity = sender && findDistrict(sender.regionCode).city;
  const shopsQuery = useCityShops(senderCity);
  const parcelShops = useMemo(
    () => sender && shopsQuery.data && listParcelShops(shopsQuery.data.items, sender),
    [sender, shopsQuery.data],
  );
  useEffect(() => {
    if (!parcelShops?.length || parcelShops.some((shop) => shop.id === shopId)) return;
    setValue('shopId', parcelShops[0].id);
    clearErrors('shopId');
  }, [parcelShops, shopId, setValue, clearErrors]);

  return { form, senderCity, shopsQuery, parcelShops };
}
