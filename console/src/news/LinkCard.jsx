import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../components/Field';
import { SegmentedField } from '../components/SegmentedField';
import { OfferField } from './OfferField';
import { LINK_TYPES } from './useNewsForm';

export function LinkCard({ control }) {
  const { t } = useTranslation();
  const linkType = useWatch({ control, name: 'linkType' });
  return (
    <div className="card stack">
      <SegmentedField
        control={control}
        name="linkType"
        label={t('news.link.label')}
        values={LINK_TYPES}
        getValueLabel={(value) => t(`news.link.types.${value}`)}
      />
      {linkType === 'category' && (
        <Field control={control} name="linkKind" label={t('news.link.types.category')} as="select">
          {PRODUCT_KINDS.map((kind) => (
            <option key={kind} value={kind}>
              {t(`kinds.${kind}`)}
            </option>
          ))}
        </Field>
      )}
      {linkType === 'offer' && <OfferField control={control} />}
    </div>
  );
}
