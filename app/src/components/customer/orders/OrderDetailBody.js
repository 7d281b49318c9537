import { isOrderOpen } from '@milepost/rules/orderStates';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCancelOrder } from '../../../hooks/customer/orders/useCancelOrder';
import { useReorder } from '../../../hooks/customer/orders/useReorder';
import { markOrdersSeen } from '../../../store/readMarksSlice';
import { OrderSummary } from '../../common/orders/OrderSummary';
import { OrderTimeline } from '../../common/orders/OrderTimeline';
import { ShopCard } from '../shops/ShopCard';
import { FeeChangeNotice } from './FeeChangeNotice';
import { getHandoverType } from './getHandoverType';
import { getNextAction, OrderActionButton } from './OrderActionButton';
import { OwnReviewCard } from './OwnReviewCard';
import { RedeemCodeCard } from './RedeemCodeCard';

export function OrderDetailBody({ order }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const actionProps = { order, cancellation: useCancelOrder(), reorder: useReorder() };
  const nextAction = getNextAction(order);
  const isOpen = isOrderOpen(order);

  const { id, updatedAt } = order;
  useFocusEffect(
    useCallback(() => {
      dispatch(markOrdersSeen([{ id, updatedAt }]));
    }, [dispatch, id, updatedAt]),
  );

  return (
    <>
      {isOpen && order.mailing && <FeeChangeNotice order={order} />}
      {isOpen && <RedeemCodeCard order={order} />}
      <OrderTimeline order={order} />
      {nextAction === 'review' && <OrderActionButton action="review" {...actionProps} />}
      {order.review && <OwnReviewCard review={order.review} />}
      <ShopCard shop={{ ...order.shop, id: order.shopId }} />
      <OrderSummary
        order={order}
        totalLabel={isOpen ? t(`orders.payment.${getHandoverType(order)}`) : undefined}
      />
      {nextAction === 'cancel' && <OrderActionButton action="cancel" {...actionProps} />}
      {!isOpen && <OrderActionButton action="orderAgain" {...actionProps} />}
    </>
  );
}
