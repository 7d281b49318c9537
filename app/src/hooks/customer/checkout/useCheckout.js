import { acceptsCar, requiresAddress, requiresCar } from '@milepost/rules/orderRequirements';
import { orderSchema } from '@milepost/rules/schemas/order';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../utils/toasts';
import { useDebouncedValue } from '../../common/useDebouncedValue';
import { useSchemaForm } from '../../common/useSchemaForm';
import { useAddresses } from '../addresses/useAddresses';
import { useCars } from '../cars/useCars';
import { useClaimCoupon } from '../coupons/useClaimCoupon';
import { useOrderQuote } from './useOrderQuote';
import { useRecordChoice } from './useRecordChoice';
import { useSubmitOrder } from './useSubmitOrder';

// A tap this soon after a change was aimed at the previous total.
const CHANGE_LOCKOUT_MS = 1200;
const noteSchema = orderSchema.pick({ note: true });

/** The state and submission of Order confirm. `initialChoices` are the route's params. */
export function useCheckout({ offer, isDelisted, initialChoices }) {
  const { t } = useTranslation();
  const { product } = offer;
  const draftKey = `order:${product.id}`;
  const form = useSchemaForm(noteSchema, { defaultValues: { note: '' }, draftKey });
  const { quote, reviewedQuote, changes, updateSelection } = useOrderQuote(offer, initialChoices);
  const [carId, setCarId] = useRecordChoice(useCars(), initialChoices.carId);
  const [addressId, setAddressId] = useRecordChoice(useAddresses(), initialChoices.addressId);
  const claim = useClaimCoupon();
  const submission = useSubmitOrder({
    path: '/orders',
    draftKey,
    invalidates: ['/products', '/cars', '/addresses', '/offers', `/shops/${product.shopId}`],
  });

  const changeSignature = JSON.stringify(changes);
  const settledSignature = useDebouncedValue(changeSignature, CHANGE_LOCKOUT_MS);
  const hasJustChanged = changes.length > 0 && changeSignature !== settledSignature;
  // An unconfirmed order may itself have taken the last unit, so its retry stays possible.
  const isOrderable = (product.stock > 0 && !isDelisted) || submission.isUnconfirmed;
  const isSubmitting = claim.isPending || submission.isPending || submission.isSuccess;

  const choiceErrors = {
    carId: requiresCar(product) && !carId ? t('checkout.carRequired') : undefined,
    addressId: requiresAddress(product) && !addressId ? t('checkout.addressRequired') : undefined,
  };

  function submitOrder({ note }) {
    const choiceError = choiceErrors.carId ?? choiceErrors.addressId;
    if (choiceError) return showErrorToast(choiceError);

    updateSelection();
    const body = {
      productId: product.id,
      qty: quote.qty,
      expectedTotalCents: quote.totalCents,
      userCouponId: quote.coupon?.userCouponId,
      carId: acceptsCar(product) ? carId : null,
      addressId: requiresAddress(product) ? addressId : null,
      note,
    };
    if (!quote.coupon || body.userCouponId) return submission.mutate(body);
    return claim.mutate(quote.coupon.id, {
      onSuccess: (userCoupon) => submission.mutate({ ...body, userCouponId: userCoupon.id }),
    });
  }

  return {
    // The order's own effect on the stock and the coupon is not a change to report.
    quote: isSubmitting ? reviewedQuote : quote,
    changes: isSubmitting ? [] : changes,
    updateSelection,
    carId,
    setCarId,
    addressId,
    setAddressId,
    control: form.control,
    choiceErrors: form.formState.isSubmitted ? choiceErrors : {},
    canSubmit: isSubmitting || (isOrderable && !hasJustChanged),
    isSubmitting,
    isUnconfirmed: submission.isUnconfirmed,
    placeOrder: form.handleSubmit(submitOrder),
  };
}
