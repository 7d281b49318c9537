import { acceptsCar, requiresAddress, requiresCar } from '@milepost/rules/orderRequirements';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCheckout } from '../../../hooks/customer/checkout/useCheckout';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { Footer } from '../../common/layout/Footer';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { AddressPickerCard } from '../addresses/AddressPickerCard';
import { CarPickerCard } from '../cars/CarPickerCard';
import { CheckoutNotice } from './CheckoutNotice';
import { CouponPickerCard } from './CouponPickerCard';
import { ItemCard } from './ItemCard';
import { NoteCard } from './NoteCard';
import { PriceCard } from './PriceCard';

/** `offer` is `{ product, heldCoupons }`. */
export function OrderForm({ offer, isDelisted, initialChoices }) {
  const { t } = useTranslation();
  const checkout = useCheckout({ offer, isDelisted, initialChoices });
  const { quote, updateSelection, choiceErrors } = checkout;
  const { product } = offer;

  return (
    <>
      <ScrollBody contentStyle={checkout.isSubmitting && styles.locked}>
        <ItemCard
          product={product}
          quote={quote}
          onChangeQty={(requestedQty) => updateSelection({ requestedQty })}
        />
        {acceptsCar(product) && (
          <CarPickerCard
            carId={checkout.carId}
            onChange={checkout.setCarId}
            isOptional={!requiresCar(product)}
            error={choiceErrors.carId}
          />
        )}
        {requiresAddress(product) && (
          <AddressPickerCard
            label={t('checkout.addressLabel')}
            addressId={checkout.addressId}
            onChange={checkout.setAddressId}
            error={choiceErrors.addressId}
          />
        )}
        <CouponPickerCard
          quote={quote}
          onChange={(couponChoice) => updateSelection({ couponChoice })}
        />
        <NoteCard control={checkout.control} />
        <PriceCard quote={quote} fulfilment={product.fulfilment} />
      </ScrollBody>
      <CheckoutNotice checkout={checkout} isDelisted={isDelisted} />
      <Footer amountLabel={t('checkout.total')} amountCents={quote.totalCents}>
        <SubmitButton
          title={t('checkout.placeOrder')}
          disabled={!checkout.canSubmit}
          isLoading={checkout.isSubmitting}
          onPress={checkout.placeOrder}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
