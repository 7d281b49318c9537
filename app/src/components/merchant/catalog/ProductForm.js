import { FULFILMENTS, PRODUCT_KINDS } from '@milepost/rules/enums';
import { buildFormPhotos } from '@milepost/rules/fields/photos';
import { MAX_PHOTO_COUNT, TEXT_LIMITS } from '@milepost/rules/limits';
import { formatCentsForInput } from '@milepost/rules/money';
import { productFormSchema } from '@milepost/rules/schemas/product';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { Thumbnail } from '../../common/display/Thumbnail';
import { SegmentedField } from '../../common/fields/SegmentedField';
import { SelectField } from '../../common/fields/SelectField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { PhotoField } from '../photos/PhotoField';
import { CatalogForm } from './CatalogForm';

const EMPTY_VALUES = {
  title: '',
  kind: '',
  description: '',
  priceCents: '',
  stock: '',
  fulfilment: 'at_shop',
  imageKeys: [],
};

function buildFormValues(product) {
  return {
    title: product.title,
    kind: product.kind,
    description: product.description ?? '',
    priceCents: formatCentsForInput(product.priceCents),
    stock: String(product.stock),
    fulfilment: product.fulfilment,
    imageKeys: buildFormPhotos(product.imageKeys),
  };
}

/** Edits `product`, or creates one when it is undefined. */
export function ProductForm({ product }) {
  const { t } = useTranslation();
  const form = useSchemaForm(productFormSchema, {
    defaultValues: product ? buildFormValues(product) : EMPTY_VALUES,
  });
  const { control } = form;

  const kindOptions = PRODUCT_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.kinds.${kind}`),
    subtitle: t(`catalog.product.kindHints.${kind}`),
    leading: <Thumbnail size={40} {...KIND_APPEARANCE[kind]} />,
  }));
  const fulfilmentOptions = FULFILMENTS.map((value) => ({
    value,
    label: t(`catalog.product.fulfilments.${value}`),
  }));

  return (
    <CatalogForm itemType="product" item={product} form={form}>
      <Card>
        <TextField control={control} name="title" label={t('catalog.product.title')} />
        <SelectField
          control={control}
          name="kind"
          label={t('catalog.product.kind')}
          placeholder={t('catalog.product.kindPlaceholder')}
          options={kindOptions}
        />
        <TextField
          control={control}
          name="priceCents"
          label={t('catalog.product.price')}
          unit={t('catalog.yuan')}
          keyboardType="decimal-pad"
        />
        <TextField
          control={control}
          name="stock"
          label={t('catalog.product.stock')}
          keyboardType="number-pad"
        />
        <SegmentedField
          control={control}
          name="fulfilment"
          label={t('catalog.product.fulfilment')}
          options={fulfilmentOptions}
        />
      </Card>
      <Card>
        <PhotoField
          form={form}
          name="imageKeys"
          label={t('catalog.product.images')}
          hint={t('photos.listHint', { max: MAX_PHOTO_COUNT })}
          isOptional
        />
        <TextField
          control={control}
          name="description"
          label={t('catalog.product.description')}
          characterLimit={TEXT_LIMITS.description}
          isOptional
          multiline
        />
      </Card>
    </CatalogForm>
  );
}
