import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

export const colors = {
  background: '#211D1D',
  surface: '#2D2929',
  outline: '#423D3D',
  text: '#F8F8F8',
  secondaryText: '#BDB7B7',
  accent: '#FFB267',
  onAccent: '#211D1D',
  high: '#5FD38D',
  medium: '#FFD84D',
  low: '#FF8073',
  destructive: '#FF8073',
  closed: '#9A9494',
  seasonal: '#8EC5FF',
  pressed: 'rgba(248, 248, 248, 0.14)',
  backdrop: 'rgba(12, 10, 10, 0.7)',
};

export const sceneColors = {
  sky: ['#12303F', '#33596A', '#6F7F80', '#D9A873'],
  sun: '#FFD9A3',
  farRidge: '#655C6B',
  nearRidge: '#474150',
  pine: '#2B2830',
  ground: '#302B2F',
  body: '#F0EAE2',
  trim: '#D5CBC0',
  glass: '#2B4452',
  tire: '#141212',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 24, field: 16, pill: 999 };

export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 64;

export const floatingShadow = { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.45)' };

export const fonts = {
  regular: 'Manrope_400Regular',
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  score: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  largeScore: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  mapCredit: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 18 },
};

// Limits on the system's text scale, for text that is large already or sits in a fixed shape.
export const maxFontScales = {
  title: 1.4,
  heading: 1.5,
  score: 1,
  largeScore: 1,
  tabLabel: 1.3,
  mapCredit: 1,
};

/** Returns a `#RRGGBB` color at 14% opacity, as a background for text of that color. */
export function getTint(color) {
  return `${color}24`;
}

export const paperTheme = {
  ...MD3DarkTheme,
  roundness: 4,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: getTint(colors.accent),
    onPrimaryContainer: colors.accent,
    secondary: colors.accent,
    onSecondary: colors.onAccent,
    secondaryContainer: colors.outline,
    onSecondaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.outline,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.text,
    inverseOnSurface: colors.background,
    inversePrimary: colors.background,
    outline: colors.outline,
    outlineVariant: colors.outline,
    error: colors.destructive,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.outline,
    notification: colors.accent,
  },
};
