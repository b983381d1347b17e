import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const sharedColors = {
  accent: '#15803D',
  onPrimary: '#FFFFFF',
  mutedOnPrimary: '#D3E1EB',
  overlayOnPrimary: 'rgba(255, 255, 255, 0.08)',
  trackOnPrimary: 'rgba(255, 255, 255, 0.2)',
  photoBackground: '#000000',
  photoOverlay: 'rgba(28, 32, 37, 0.85)',
  qrModule: '#000000',
  qrBackground: '#FFFFFF',
  destructive: '#C62F26',
  gold: '#F4B942',
  backdrop: 'rgba(10, 14, 20, 0.55)',
};

const lightColors = {
  ...sharedColors,
  primary: '#1B4F72',
  link: '#1B4F72',
  background: '#F5F5F5',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  text: '#1A1A2E',
  mutedText: '#5F6672',
  info: '#1B4F72',
  infoBackground: '#E8F0F6',
  success: '#166534',
  successBackground: '#E8F7EE',
  warning: '#92400E',
  warningBackground: '#FEF3DC',
  danger: '#B42318',
  dangerBackground: '#FEECEB',
  neutral: '#4B5563',
  neutralBackground: '#EEF0F3',
  office: '#7B2D8B',
  officeBackground: '#F5ECF7',
  mapBackground: '#EEF0EA',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  primary: '#24648F',
  link: '#8EC5EC',
  background: '#111417',
  surface: '#1C2025',
  border: '#30363E',
  text: '#F3F4F6',
  mutedText: '#A3ABB8',
  info: '#8EC5EC',
  infoBackground: '#172C3B',
  success: '#7DDBA0',
  successBackground: '#14301F',
  warning: '#F6C667',
  warningBackground: '#382A10',
  danger: '#FDA29B',
  dangerBackground: '#3B1917',
  neutral: '#C3C9D2',
  neutralBackground: '#2A3038',
  office: '#DDA8E8',
  officeBackground: '#321B38',
  mapBackground: '#171B20',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, full: 999 } as const;
export const sizes = { touchTarget: 44, button: 52 } as const;
export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

export const shadows = {
  card: '0 1px 6px rgba(16, 24, 40, 0.06)',
  floating: '0 0 0 1px rgba(150, 160, 175, 0.28), 0 1px 5px rgba(10, 14, 20, 0.28)',
  raised: '0 4px 12px rgba(27, 79, 114, 0.28)',
} as const;

// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  message: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  timestamp: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return useContext(DarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
