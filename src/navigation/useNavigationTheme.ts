import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors, useIsDarkTheme } from '../config/theme';

export function useNavigationTheme(): Theme {
  const isDarkTheme = useIsDarkTheme();
  const colors = useColors();

  return useMemo(
    () => ({
      dark: isDarkTheme,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [isDarkTheme, colors],
  );
}
