import { formatCoordinates } from '@milepost/rules/coordinates';
import { CITIES } from '@milepost/rules/regions';
import { COORDINATE_SOURCES, pinFormSchema } from '@milepost/rules/schemas/pin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../../constants/theme';
import { useMapView } from '../../../context/MapViewContext';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { SegmentedField } from '../fields/SegmentedField';
import { TextField } from '../fields/TextField';
import { CurrentPositionButton } from './CurrentPositionButton';

const CITY_RADIUS_KM = 15;
const STREET_RADIUS_KM = 1;
const [DEFAULT_CENTER] = CITIES;

/** The map and the current position both fill in the coordinates, which are the only state. */
export function PinForm({ initialPin, center, onSave, onRemove }) {
  const { t } = useTranslation();
  const MapView = useMapView();
  const { control, setValue, handleSubmit } = useSchemaForm(pinFormSchema, {
    defaultValues: { coordinates: initialPin ? formatCoordinates(initialPin) : '', source: 'gps' },
  });
  const pin = pinFormSchema.safeParse(useWatch({ control })).data;

  function setPin(position) {
    setValue('source', 'gps');
    setValue('coordinates', formatCoordinates(position), { shouldValidate: true });
  }

  return (
    <View style={styles.form}>
      {MapView && (
        <View style={styles.mapSection}>
          <MapView
            center={pin ?? center ?? DEFAULT_CENTER}
            radiusKm={pin ? STREET_RADIUS_KM : CITY_RADIUS_KM}
            pin={pin}
            onPinChange={setPin}
            style={styles.map}
          />
          <AppText variant="caption">{t('pin.mapHint')}</AppText>
        </View>
      )}
      <CurrentPositionButton onPosition={setPin} />
      <TextField
        control={control}
        name="coordinates"
        label={t('pin.coordinates')}
        hint={t('pin.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <SegmentedField
        control={control}
        name="source"
        label={t('pin.source')}
        options={COORDINATE_SOURCES.map((value) => ({ value, label: t(`pin.sources.${value}`) }))}
      />
      <Button title={t('pin.save')} onPress={handleSubmit((position) => onSave(position))} />
      {onRemove && <Button isCompact variant="link" title={t('pin.remove')} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  mapSection: { gap: 6 },
  map: { height: 220, overflow: 'hidden', borderRadius: RADII.tile },
});
