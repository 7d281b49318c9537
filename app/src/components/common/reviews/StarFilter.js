import { useTranslation } from 'react-i18next';
import { Chips } from '../controls/Chips';
import { STAR_VALUES } from '../display/Stars';

/** `value` is a number of stars, or null for all reviews. */
export function StarFilter({ value, onChange }) {
  const { t } = useTranslation();
  const starOptions = STAR_VALUES.map((count) => ({
    value: count,
    label: t('common.rating.stars', { count }),
  }));
  const options = [{ value: null, label: t('reviews.all') }, ...starOptions.reverse()];
  return <Chips options={options} value={value} onChange={onChange} />;
}
