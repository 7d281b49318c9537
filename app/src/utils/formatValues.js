import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { formatRegion } from '@milepost/rules/regions';
import { i18n } from '../locales/i18n';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Formats a distance as "650 m", "1.8 km" or "120 km". */
export function formatDistance(distanceKm) {
  const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (metres < 1000) return i18n.t('common.units.metres', { value: metres });
  const value = distanceKm < 100 ? distanceKm.toFixed(1) : formatInteger(Math.round(distanceKm));
  return i18n.t('common.units.kilometres', { value });
}

export function formatMileage(mileageKm) {
  return i18n.t('common.units.kilometres', { value: formatInteger(mileageKm) });
}

/** Groups the digits of a mobile number, a landline or a 400/800 number. */
export function formatPhone(phone) {
  const groups =
    /^(1\d{2})(\d{4})(\d{4})$/.exec(phone) ??
    /^(010|02\d|0\d{3})(\d{3,4})(\d{4})$/.exec(phone) ??
    /^([48]00)(\d{3})(\d{4})$/.exec(phone);
  return groups ? groups.slice(1).join(' ') : phone;
}

export function formatAddress({ regionCode, detail }) {
  return i18n.t('common.fullAddress', { region: formatRegion(regionCode, i18n.language), detail });
}

/** Returns "Toyota Corolla", or an empty string for a car that has only a plate. */
export function formatCarName({ brand, model }) {
  return [brand, model].filter(Boolean).join(' ');
}

/** Formats a coupon's discount: "10% off", which in Chinese is the share left to pay, "9折". */
export function formatDiscount({ type, value }) {
  if (type === 'amount') return i18n.t('common.coupon.amountOff', { amount: formatCents(value) });
  if (value === 100) return i18n.t('common.coupon.free');
  return i18n.t('common.coupon.percentOff', { percent: value, payableTenths: (100 - value) / 10 });
}

/** Formats a coupon's discount with its minimum spend: "10% off over ¥50.00". */
export function formatCouponTerms(coupon) {
  const discount = formatDiscount(coupon);
  if (coupon.minSpendCents === 0) return discount;
  return i18n.t(`common.coupon.terms.${coupon.type}`, {
    discount,
    minSpend: formatCents(coupon.minSpendCents),
  });
}

/** Returns the product's title, or "Package, 2.4 kg" for a mailing order. */
export function formatOrderTitle({ item, mailing }) {
  if (item) return item.title;
  const parcelType = i18n.t(`common.parcelTypes.${mailing.parcelType}`);
  return i18n.t('common.parcelTitle', { parcelType, weightKg: mailing.weightKg });
}
