import { formatPlate, getPlateStyle } from '@milepost/rules/plates';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { PLATE_COLORS } from '../../../constants/theme';
import { AppText } from './AppText';

export function PlateBadge({ plate, isLarge = false }) {
  const { gradient, text } = PLATE_COLORS[getPlateStyle(plate)];
  return (
    <LinearGradient colors={gradient} style={styles.plate}>
      <View style={[styles.border, isLarge && styles.largeBorder, { borderColor: text }]}>
        <AppText
          variant={isLarge ? 'priceLarge' : 'priceSmall'}
          color={text}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {formatPlate(plate)}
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
});
