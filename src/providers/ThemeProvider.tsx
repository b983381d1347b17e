import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { DarkThemeContext } from '../config/theme';

/** Subscribes to the system theme once, for every component. */
export function ThemeProvider({ children }: PropsWithChildren): React.JSX.Element {
  return <DarkThemeContext value={useColorScheme() === 'dark'}>{children}</DarkThemeContext>;
}
