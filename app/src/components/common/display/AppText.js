import { StyleSheet, Text } from 'react-native';
import {
  CHINESE_FONT_WEIGHTS,
  COLORS,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
} from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';

const SECONDARY_VARIANTS = ['caption', 'label'];

/** `variant` is a key of TEXT_VARIANTS. Captions and labels default to the secondary colour. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const variantStyle = stylesByLanguage[useLanguage()][variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}

function createVariantStyles(language) {
  const styleEntries = Object.entries(TEXT_VARIANTS).map(
    ([variant, { weight, isNumeric, ...metrics }]) => {
      // Montserrat has no Chinese glyphs, and a fallback font would ignore its weight.
      const usesSystemFont = language === 'zh' && !isNumeric;
      const font = usesSystemFont
        ? { fontWeight: CHINESE_FONT_WEIGHTS[weight] }
        : { fontFamily: FONT_FAMILIES[weight] };
      const color = SECONDARY_VARIANTS.includes(variant) ? COLORS.textSecondary : COLORS.text;
      return [variant, { ...metrics, ...font, color, flexShrink: isNumeric ? 0 : 1 }];
    },
  );
  return StyleSheet.create(Object.fromEntries(styleEntries));
}

const stylesByLanguage = { en: createVariantStyles('en'), zh: createVariantStyles('zh') };
