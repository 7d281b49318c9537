import { SHOP_CATEGORIES } from '@milepost/rules/enums';
import { MAX_PHOTO_COUNT } from '@milepost/rules/limits';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/display/AppText';
import { SelectField } from '../../common/fields/SelectField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { PhotoField } from '../photos/PhotoField';

export function ShopDetailsFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <Card>
      <AppText variant="label">{t('merchantShop.sections.details')}</AppText>
      <TextField
        control={control}
        name="name"
        label={t('merchantShop.fields.name')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="category"
        label={t('merchantShop.fields.category')}
        placeholder={t('merchantShop.fields.categoryPlaceholder')}
        options={SHOP_CATEGORIES.map((value) => ({
          value,
          label: t(`common.shopCategories.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="hours"
        label={t('merchantShop.fields.hours')}
        placeholder={t('merchantShop.fields.hoursPlaceholder')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('merchantShop.fields.phone')}
        hint={t('merchantShop.fields.phoneHint')}
        keyboardType="phone-pad"
      />
      <PhotoField
        form={form}
        name="photoKeys"
        label={t('merchantShop.fields.photos')}
        hint={t('photos.listHint', { max: MAX_PHOTO_COUNT })}
        isOptional
      />
    </Card>
  );
}
