import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';

export function Quote({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();
  return <View style={styles.quote}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
