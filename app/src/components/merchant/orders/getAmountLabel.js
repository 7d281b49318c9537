import { isOrderOpen } from '@milepost/rules/orderStates';
import { i18n } from '../../../locales/i18n';

export function getAmountLabel(order) {
  return isOrderOpen(order) ? i18n.t('merchantOrders.toCollect') : i18n.t('merchantOrders.total');
}
