import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { formatCouponTerms } from '../../../utils/formatValues';
import { PinnedNotice } from './PinnedNotice';

function describeChange(t, { type, fromCents = 0, toCents = 0, stock, coupon }) {
  return t(`checkout.changes.${type}`, {
    from: formatCents(fromCents),
    to: formatCents(toCents),
    stock,
    terms: coupon && formatCouponTerms(coupon),
  });
}

function getNoticeProps(t, { changes, quote, isUnconfirmed }, isDelisted) {
  if (isUnconfirmed) {
    // The unconfirmed order may be what took the stock and the coupon, so only the total is reported.
    const totalChanges = changes.filter(({ type }) => type === 'total');
    const lines = totalChanges.map((change) =>
      describeChange(t, { ...change, type: 'retryTotal' }),
    );
    const message = [t('checkout.unconfirmed.message'), ...lines].join('\n');
    return { title: t('checkout.unconfirmed.title'), message };
  }
  if (isDelisted) {
    const title = t('common.errors.notFoundTitle');
    return { tone: 'red', title, message: t('checkout.delistedMessage') };
  }
  if (quote.stock === 0) {
    return { tone: 'red', title: t('offers.soldOut'), message: t('checkout.soldOutMessage') };
  }
  if (changes.length === 0) return null;
  const message = changes.map((change) => describeChange(t, change)).join('\n');
  return { title: t('checkout.changes.title'), message };
}

export function CheckoutNotice({ checkout, isDelisted }) {
  const { t } = useTranslation();
  const noticeProps = getNoticeProps(t, checkout, isDelisted);
  return noticeProps && <PinnedNotice {...noticeProps} />;
}
