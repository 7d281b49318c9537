import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../../constants/theme';
import { setDetectedCity } from '../../../store/citySlice';
import { locateDevice, selectLocationStatus } from '../../../store/positionSlice';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Notice } from '../../common/feedback/Notice';

/** Makes the city follow the device again and closes the picker, or says why it cannot. */
export function CurrentLocationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isLocating = useSelector(selectLocationStatus) === 'pending';
  const [failure, setFailure] = useState(null);

  async function detectCurrentCity() {
    setFailure(null);
    const result = await dispatch(locateDevice({ canPrompt: true })).unwrap();
    // A slow fix must not override a city that was chosen in the meantime.
    if (!navigation.isFocused()) return;
    if (result.failure) {
      setFailure(result.failure);
      return;
    }
    dispatch(setDetectedCity(result.cityCode));
    navigation.goBack();
  }

  return (
    <View style={styles.container}>
      <Button
        variant="tint"
        icon="navigate"
        title={t('city.location.use')}
        isLoading={isLocating}
        onPress={detectCurrentCity}
      />
      {failure ? (
        <Notice message={t(`city.location.failures.${failure}`)} />
      ) : (
        <AppText variant="caption" align="center">
          {t('city.location.privacy')}
        </AppText>
      )}
      {failure === 'blocked' && (
        <Button
          isCompact
          variant="dark"
          title={t('city.location.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
