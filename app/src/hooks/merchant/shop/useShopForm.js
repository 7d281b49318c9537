import { buildFormPhotos } from '@milepost/rules/fields/photos';
import { requiresResubmission, shopFormSchema } from '@milepost/rules/schemas/shop';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../../api/httpClient';
import { buildQueryKey } from '../../../api/queryOptions';
import { useConfirm } from '../../../context/ConfirmContext';
import { deleteDraft } from '../../../store/draftsSlice';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { showFirstFieldError } from '../../../utils/showFirstFieldError';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useSchemaForm } from '../../common/useSchemaForm';
import { MERCHANT_SHOP_PATH } from './useMerchantShop';

const REGISTRATION_DRAFT_KEY = 'shopRegistration';
const EMPTY_VALUES = {
  name: '',
  category: '',
  hours: '',
  phone: '',
  cityCode: null,
  address: '',
  pin: null,
  licenceNo: '',
  licencePhotoKey: [],
  photoKeys: [],
};

function buildFormValues(shop) {
  return {
    name: shop.name,
    category: shop.category,
    hours: shop.hours,
    phone: shop.phone,
    cityCode: shop.cityCode,
    address: shop.address,
    pin: { lat: shop.lat, lng: shop.lng },
    licenceNo: shop.licenceNo,
    licencePhotoKey: buildFormPhotos([shop.licencePhotoKey]),
    photoKeys: buildFormPhotos(shop.photoKeys),
  };
}

/** Edits `shop`, or registers one when it is null. */
export function useShopForm(shop) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const confirmAction = useConfirm();
  const [initialShop] = useState(shop);
  const isRegistration = initialShop === null;

  const form = useSchemaForm(
    shopFormSchema,
    isRegistration
      ? { defaultValues: EMPTY_VALUES, draftKey: REGISTRATION_DRAFT_KEY }
      : { defaultValues: buildFormValues(initialShop) },
  );
  const closeScreen = useDiscardGuard(!isRegistration && form.formState.isDirty, {
    onClose: () => navigation.popTo('Tabs', { screen: 'Shop' }),
  });

  // When the reply to a registration is lost, `shop` arrives by refetch, and the retry is an edit.
  const getChanges = (values) => pickChangedFields(values, initialShop ?? shop);

  const saveMutation = useApiMutation({
    mutationFn: (values) =>
      shop
        ? api.patch(MERCHANT_SHOP_PATH, getChanges(values))
        : api.post(MERCHANT_SHOP_PATH, values),
    invalidates: [MERCHANT_SHOP_PATH, '/shops', '/offers'],
    form,
    onSuccess(savedShop) {
      queryClient.setQueryData(buildQueryKey(MERCHANT_SHOP_PATH), savedShop);
      dispatch(deleteDraft(REGISTRATION_DRAFT_KEY));
      showToast(
        savedShop.status === 'Approved' ? t('merchantShop.saved') : t('merchantShop.submitted'),
      );
    },
  });

  function confirmResubmission() {
    return confirmAction({
      title: t('merchantShop.reviewWarning.title'),
      message: t('merchantShop.reviewWarning.message'),
      confirmLabel: t('merchantShop.submit'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  async function saveShop(values) {
    const willHideShop =
      shop?.status === 'Approved' && requiresResubmission(shop, Object.keys(getChanges(values)));
    if (willHideShop && !(await confirmResubmission())) return;
    saveMutation.mutate(values, { onSuccess: closeScreen });
  }

  return {
    form,
    isRegistration,
    isSaving: saveMutation.isPending,
    submitForm: form.handleSubmit(saveShop, (errors) => showFirstFieldError(form, errors)),
  };
}
