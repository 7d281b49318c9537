import { MAX_PHOTO_COUNT } from '@milepost/rules/limits';
import { randomUUID } from 'expo-crypto';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { usePhotoPicker } from '../../../hooks/merchant/photos/usePhotoPicker';
import { Field } from '../../common/fields/Field';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoTile } from './PhotoTile';

function createLocalPhoto({ uri }) {
  return { key: null, localId: randomUUID(), uri };
}

function getPhotoId(photo) {
  return photo.localId ?? photo.key;
}

/**
 * Picks and uploads the photos of the form field `name`; validate it with `formPhotoListSchema`.
 * `purpose` is 'photo' or 'licence'.
 */
export function PhotoField({
  form,
  name,
  label,
  purpose = 'photo',
  maxCount = MAX_PHOTO_COUNT,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const remainingCount = maxCount - field.value.length;
  const { openCamera, openLibrary } = usePhotoPicker({
    maxCount: remainingCount,
    onPick: addPhotos,
  });

  // Two uploads can finish between renders, so each change starts from the form's current value.
  function updatePhotos(getNextPhotos) {
    field.onChange(getNextPhotos(form.getValues(name)));
  }

  function addPhotos(assets) {
    updatePhotos((photos) => [...photos, ...assets.map(createLocalPhoto)]);
  }

  function setPhotoKey(photoId, key) {
    updatePhotos((photos) =>
      photos.map((photo) => (getPhotoId(photo) === photoId ? { ...photo, key } : photo)),
    );
  }

  function removePhoto(photoId) {
    updatePhotos((photos) => photos.filter((photo) => getPhotoId(photo) !== photoId));
  }

  return (
    <Field label={label} error={fieldState.error?.message} {...fieldProps}>
      <View style={styles.grid}>
        {field.value.map((photo, index) => (
          <PhotoTile
            key={getPhotoId(photo)}
            photo={photo}
            purpose={purpose}
            name={maxCount === 1 ? label : t('photos.name', { position: index + 1 })}
            onUploaded={(key) => setPhotoKey(getPhotoId(photo), key)}
            onRemove={() => removePhoto(getPhotoId(photo))}
          />
        ))}
        {remainingCount > 0 && (
          <>
            <AddPhotoTile
              icon="camera"
              title={t('photos.camera')}
              fieldLabel={label}
              onPress={openCamera}
            />
            <AddPhotoTile
              icon="images"
              title={t('photos.library')}
              fieldLabel={label}
              onPress={openLibrary}
            />
          </>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
