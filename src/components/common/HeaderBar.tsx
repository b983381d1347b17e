import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../config/theme';

/** The surface behind every header. It extends under the status bar. */
export function HeaderBar({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
