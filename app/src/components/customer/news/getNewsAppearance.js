import { KIND_APPEARANCE } from '../../../constants/categories';

const DEFAULT_APPEARANCE = { icon: 'megaphone', tone: 'accent' };

/** Returns the icon and tone that replace a missing cover. */
export function getNewsAppearance({ link }) {
  if (link?.type === 'category') return KIND_APPEARANCE[link.kind];
  return link?.type === 'coupon' ? KIND_APPEARANCE.coupon : DEFAULT_APPEARANCE;
}
