import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/display/AppText';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { PhotoField } from '../photos/PhotoField';

export function ShopLicenceFields({ form }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="label">{t('merchantShop.sections.licence')}</AppText>
      <TextField
        control={form.control}
        name="licenceNo"
        label={t('merchantShop.fields.licenceNo')}
        hint={t('merchantShop.fields.licenceNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PhotoField
        form={form}
        name="licencePhotoKey"
        purpose="licence"
        maxCount={1}
        label={t('merchantShop.fields.licencePhoto')}
        hint={t('merchantShop.fields.licencePhotoHint')}
      />
    </Card>
  );
}
