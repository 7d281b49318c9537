import { Appearance } from 'react-native';

// Style sheets are static, so the system appearance is read once, at launch.
export const IS_DARK_THEME = Appearance.getColorScheme() === 'dark';

function selectByTheme(lightValue, darkValue) {
  return IS_DARK_THEME ? darkValue : lightValue;
}

export const COLORS = {
  page: selectByTheme('#F4F4F6', '#101012'),
  surface: selectByTheme('#FFFFFF', '#1D1D21'),
  surfaceMuted: selectByTheme('#F4F4F6', '#2B2B31'),
  line: selectByTheme('#DEDEE3', '#3C3C44'),
  text: selectByTheme('#1B1B1F', '#F4F4F6'),
  textSecondary: selectByTheme('#62626B', '#B0B0BA'),

  accent: selectByTheme('#C2410C', '#FB923C'),
  accentTint: selectByTheme('#FFF1E7', '#38220F'),
  accentFill: '#C2410C',
  danger: selectByTheme('#B91C1C', '#FCA5A5'),
  dangerFill: '#B91C1C',
  star: selectByTheme('#D97706', '#FBBF24'),

  // Headers, banners and emphasized controls are dark in both themes.
  darkFill: selectByTheme('#1B1B1F', '#34343B'),
  onFill: '#FFFFFF',
  onFillSecondary: '#C9C9D1',
  onFillAccent: selectByTheme('#F97316', '#FB923C'),
  onFillOverlay: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'rgba(0, 0, 0, 0)',
};

function defineTone(lightPair, darkPair) {
  const [foreground, background] = selectByTheme(lightPair, darkPair);
  return { foreground, background };
}

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  accent: { foreground: COLORS.accent, background: COLORS.accentTint },
  amber: defineTone(['#92400E', '#FFF7E0'], ['#FCD34D', '#362B0E']),
  indigo: defineTone(['#4338CA', '#EEF1FF'], ['#B4BCFF', '#25264A']),
  green: defineTone(['#046C4E', '#E8F9F1'], ['#6EE7B7', '#12332A']),
  gray: defineTone(['#52525B', '#ECECEF'], ['#C9C9D1', '#303036']),
  red: defineTone(['#B91C1C', '#FEF2F2'], ['#FCA5A5', '#3D1A1A']),
  pink: defineTone(['#BE185D', '#FDECF3'], ['#F9A8D4', '#3A1A2A']),
  sky: defineTone(['#0369A1', '#E5F5FD'], ['#7DD3FC', '#122E3E']),
};

export const GRADIENTS = { brand: ['#9A3412', '#C2410C', '#EA580C'] };

/** The background of a hero without a photo, by key of TONES. */
export const HERO_GRADIENTS = {
  accent: selectByTheme(['#FED7AA', '#EA580C'], ['#C2410C', '#431407']),
  amber: selectByTheme(['#FDE68A', '#D97706'], ['#B45309', '#451A03']),
  indigo: selectByTheme(['#C7D2FE', '#4F46E5'], ['#4F46E5', '#1E1B4B']),
  green: selectByTheme(['#A7F3D0', '#059669'], ['#047857', '#022C22']),
  gray: selectByTheme(['#D4D4D8', '#52525B'], ['#71717A', '#27272A']),
  red: selectByTheme(['#FECACA', '#DC2626'], ['#B91C1C', '#450A0A']),
  pink: selectByTheme(['#FBCFE8', '#DB2777'], ['#BE185D', '#500724']),
  sky: selectByTheme(['#BAE6FD', '#0284C7'], ['#0369A1', '#082F49']),
};

/** The colours of physical licence plates, by `getPlateStyle`. */
export const PLATE_COLORS = {
  blue: { gradient: ['#1546B0', '#1546B0'], text: '#FFFFFF' },
  green: { gradient: ['#F0FFF4', '#5FD38A'], text: '#1B1B1F' },
  black: { gradient: ['#0B0B0C', '#0B0B0C'], text: '#FFFFFF' },
  yellow: { gradient: ['#FACC15', '#FACC15'], text: '#1B1B1F' },
  white: { gradient: ['#F4F4F6', '#F4F4F6'], text: '#1B1B1F' },
};

export const FONT_FAMILIES = {
  500: 'Montserrat_500Medium',
  600: 'Montserrat_600SemiBold',
  800: 'Montserrat_800ExtraBold',
  system: 'System',
};

/** The system font weights that look as heavy in Chinese as the Montserrat weights. */
export const CHINESE_FONT_WEIGHTS = { 500: '400', 600: '500', 800: '700' };

/** An `isNumeric` variant stays in Montserrat in every language. */
export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 35, weight: 800 },
  title: { fontSize: 22, lineHeight: 28, weight: 800 },
  heading: { fontSize: 18, lineHeight: 24, weight: 800 },
  subheading: { fontSize: 15, lineHeight: 20, weight: 800 },
  body: { fontSize: 14, lineHeight: 21, weight: 500 },
  bodyStrong: { fontSize: 14, lineHeight: 20, weight: 600 },
  button: { fontSize: 14, lineHeight: 18, weight: 800 },
  caption: { fontSize: 12, lineHeight: 17, weight: 600 },
  captionStrong: { fontSize: 12, lineHeight: 17, weight: 800 },
  badge: { fontSize: 11, lineHeight: 15, weight: 800 },
  label: {
    fontSize: 11,
    lineHeight: 16,
    weight: 800,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  price: { fontSize: 18, lineHeight: 24, weight: 800, isNumeric: true },
  priceLarge: { fontSize: 22, lineHeight: 28, weight: 800, isNumeric: true },
  priceDisplay: { fontSize: 34, lineHeight: 44, weight: 800, isNumeric: true },
  priceSmall: { fontSize: 14, lineHeight: 20, weight: 800, isNumeric: true },
  code: { fontSize: 44, lineHeight: 54, weight: 800, letterSpacing: 3, isNumeric: true },
};

export const INPUT_TEXT = { fontFamily: FONT_FAMILIES[500], fontSize: 15, color: COLORS.text };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { tile: 16, card: 24, header: 28, sheet: 32, pill: 999 };
export const SHADOWS = {
  raised: '0 1px 4px rgba(0, 0, 0, 0.1)',
  bar: '0 -2px 12px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.25)',
};
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
