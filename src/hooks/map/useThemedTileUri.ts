import { useIsDarkTheme } from '../../config/theme';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns the URI of the directory that holds the current theme's `{z}/{x}/{y}.png`. */
export function useThemedTileUri(): string {
  const { tileDirectoryUri } = usePlatform();
  return `${tileDirectoryUri}/${useIsDarkTheme() ? 'dark' : 'light'}`;
}
