import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { joinDetails } from '../../../utils/formatValues';
import { OptionRow } from '../../common/controls/OptionRow';
import { AppText } from '../../common/display/AppText';

/** A row of the city picker, below the heading of its section when it has a `sectionName`. */
export function CityOption({ city, sectionName, isSelected, onPress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMunicipality = city.province.zh === city.zh;
  return (
    <View style={styles.container}>
      {sectionName && (
        <AppText role="heading" variant="label" style={styles.heading}>
          {t(`city.picker.sections.${sectionName}`)}
        </AppText>
      )}
      <OptionRow
        title={city[language]}
        subtitle={joinDetails(
          !isMunicipality && city.province[language],
          city.shopCount && t('city.shopCount', { count: city.shopCount }),
        )}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.sm },
  heading: { paddingTop: SPACING.md, paddingLeft: SPACING.xs },
});
