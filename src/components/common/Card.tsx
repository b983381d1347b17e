import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../config/theme';
import { Overline } from './Overline';
import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{
  title?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ title, onPress, style, children }: CardProps): React.JSX.Element {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && <Overline>{title}</Overline>}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.card, style]}>
        {content}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{content}</View>;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
