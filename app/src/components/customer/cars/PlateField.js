import {
  padPlate,
  PLATE_PROVINCES,
  PLATE_SUFFIXES,
  replacePlateBody,
  splitPlate,
} from '@milepost/rules/plates';
import { getShortProvinceName, PROVINCES } from '@milepost/rules/regions';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { Button } from '../../common/controls/Button';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { PlateBadge } from '../../common/display/PlateBadge';
import { TextField } from '../../common/fields/TextField';
import { PlateCharacterSheet } from './PlateCharacterSheet';

const LATIN_KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });

function listProvinceOptions(language) {
  return PLATE_PROVINCES.map(({ character, provinceCode }) => {
    const province = PROVINCES.find(({ code }) => code === provinceCode);
    return { character, name: getShortProvinceName(province, language) };
  });
}

/** A plate with a live preview. Its Chinese characters are picked, and the rest is typed. */
export function PlateField({ control, name }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field } = useController({ control, name });
  const [openSheetName, setOpenSheetName] = useState(null);
  const { province, body, suffix } = splitPlate(field.value);

  const suffixOptions = [
    ...PLATE_SUFFIXES.map((character) => ({
      character,
      name: t(`cars.plate.suffixNames.${character}`),
    })),
    { character: '', name: t('cars.plate.noSuffix') },
  ];

  const provinceButton = (
    <Touchable
      label={province ? t('cars.plate.provinceButton', { character: province }) : undefined}
      onPress={() => setOpenSheetName('province')}
      style={styles.provinceButton}
    >
      <AppText variant={province ? 'heading' : 'captionStrong'} color={COLORS.accent}>
        {province || t('cars.plate.province')}
      </AppText>
      <Icon name="chevron-down" size={14} color={COLORS.accent} />
    </Touchable>
  );

  return (
    <View>
      <View testID="plate-preview" style={styles.preview}>
        <PlateBadge isLarge plate={padPlate(field.value, '•')} />
      </View>
      <TextField
        control={control}
        name={name}
        label={t('cars.plate.label')}
        hint={t('cars.plate.hint')}
        leadingButton={provinceButton}
        unit={suffix}
        value={body}
        onChangeText={(text) => field.onChange(replacePlateBody(field.value, text))}
        placeholder="B12345"
        keyboardType={LATIN_KEYBOARD_TYPE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        isCompact
        variant="link"
        title={t('cars.plate.suffixLink')}
        onPress={() => setOpenSheetName('suffix')}
        style={styles.suffixLink}
      />
      <PlateCharacterSheet
        isVisible={openSheetName === 'province'}
        onClose={() => setOpenSheetName(null)}
        title={t('cars.plate.province')}
        options={listProvinceOptions(language)}
        value={province}
        onChange={(character) => field.onChange(character + body + suffix)}
      />
      <PlateCharacterSheet
        isVisible={openSheetName === 'suffix'}
        onClose={() => setOpenSheetName(null)}
        title={t('cars.plate.suffix')}
        options={suffixOptions}
        value={suffix}
        onChange={(character) => field.onChange(province + body + character)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    marginBottom: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surfaceMuted,
  },
  provinceButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginLeft: -11,
    marginVertical: 3,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile - SPACING.xs,
    backgroundColor: COLORS.accentTint,
  },
  suffixLink: { alignSelf: 'flex-start', marginBottom: -SPACING.sm, paddingHorizontal: 0 },
});
