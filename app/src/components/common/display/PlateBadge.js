import { formatPlate, getPlateStyle, splitPlate } from '@milepost/rules/plates';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View } from 'react-native';
import { CHINESE_FONT_WEIGHTS, FONT_FAMILIES, PLATE_COLORS } from '../../../constants/theme';
import { AppText } from './AppText';

export function PlateBadge({ plate, isLarge = false }) {
  const { gradient, text } = PLATE_COLORS[getPlateStyle(plate)];
  const { province, body, suffix } = splitPlate(formatPlate(plate));
  return (
    <LinearGradient colors={gradient} style={styles.plate}>
      <View style={[styles.border, isLarge && styles.largeBorder, { borderColor: text }]}>
        <AppText
          variant={isLarge ? 'priceLarge' : 'priceSmall'}
          color={text}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          <Text style={styles.chinese}>{province}</Text>
          {body}
          <Text style={styles.chinese}>{suffix}</Text>
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 2, borderRadius: 6 },
  border: { paddingHorizontal: 5, borderWidth: 1, borderRadius: 4 },
  largeBorder: { paddingHorizontal: 10, paddingVertical: 3 },
  text: { letterSpacing: 0.5 },
  // As a fallback for Montserrat, the Chinese characters would be thinner than the rest.
  chinese: { fontFamily: FONT_FAMILIES.system, fontWeight: CHINESE_FONT_WEIGHTS[800] },
});
